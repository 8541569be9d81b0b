import { useQuery, useQueryClient } from '@tanstack/react-query';
import { i18n } from '../../lib/i18n';
import type { PermissionStatus } from '../../lib/ports';
import { explainDeniedPermission } from '../../store/dialogStore';
import { usePermissionStore } from '../../store/permissionStore';
import { useServices } from '../common/useServices';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

function explainRefusalOnce(): void {
  if (usePermissionStore.getState().hasExplainedNotifications) return;
  usePermissionStore.setState({ hasExplainedNotifications: true });
  void explainDeniedPermission(
    i18n.t('notifications.permission.refusedTitle'),
    i18n.t('notifications.permission.refusedMessage'),
  );
}

interface NotificationPermission {
  /** Undefined until the system has answered. It is read again when the app returns to the front. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt if it has never been shown, and explains a refusal. */
  requestIfUndetermined: () => Promise<void>;
  /** For a feature that depends on notifications: also explains an earlier refusal, once a launch. */
  requestPermission: () => Promise<boolean>;
}

/** `usePushNotifications` registers the push token as soon as `status` is `granted`. */
export function useNotificationPermission(): NotificationPermission {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const currentStatus = await notifier.getPermission();
    const nextStatus =
      currentStatus === 'undetermined' ? await notifier.requestPermission() : currentStatus;
    queryClient.setQueryData(PERMISSION_QUERY_KEY, nextStatus);
    if (nextStatus !== 'granted') explainRefusalOnce();
    return nextStatus === 'granted';
  }

  async function requestIfUndetermined(): Promise<void> {
    if ((await notifier.getPermission()) === 'undetermined') await requestPermission();
  }

  return { status, requestIfUndetermined, requestPermission };
}
