import { filterBlocked } from '@onetwo/domain/moderation/block';
import type { Notification } from '@onetwo/domain/notifications/notification';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { logError } from '../../lib/logError';
import {
  markAllNotificationsRead,
  markNotificationRead,
  watchNotifications,
  watchUnreadNotifications,
} from '../../services/notifications/notifications';
import { useUid } from '../account/useSession';
import { useLiveList, type LiveList } from '../common/useLiveList';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';

function useUnblockedNotifications(notifications: Notification[] = []): Notification[] {
  return filterBlocked(notifications, useBlockedUserIds(), ({ actorId }) => actorId);
}

export function useNotifications(
  uid: string,
): LiveList<Notification> & { notifications: Notification[] } {
  const services = useServices();
  const list = useLiveList(['notifications', uid], (itemCount) =>
    watchNotifications(services, uid, itemCount),
  );
  return { ...list, notifications: useUnblockedNotifications(list.query.data?.items) };
}

/** Zero for a guest. */
export function useUnreadNotificationCount(): number {
  const services = useServices();
  const uid = useUid();
  const { data } = useLiveQuery({
    queryKey: ['unreadNotifications', uid],
    subscribe: uid ? watchUnreadNotifications(services, uid) : null,
  });
  return useUnblockedNotifications(data).length;
}

/** Takes the member's uid. */
export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (uid) => markAllNotificationsRead(services, uid) });
}

/** Returns a function that marks a notification as read and opens its target. */
export function useOpenNotification(uid: string): (notification: Notification) => void {
  const services = useServices();
  return ({ id, read, path }) => {
    if (!read) {
      markNotificationRead(services, uid, id).catch((error) =>
        logError('Marking a notification as read failed', error),
      );
    }
    router.push(path as Href);
  };
}
