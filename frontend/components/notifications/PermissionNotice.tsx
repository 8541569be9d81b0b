import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Notice } from '../common/Notice';

/** Says that this phone gets no alerts, and how to change that. Renders nothing once allowed. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestIfUndetermined } = useNotificationPermission();
  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message={t('notifications.permission.denied')}
        action={{ label: t('common.actions.openSettings'), onPress: () => void openSettings() }}
      />
    );
  }
  if (status !== 'undetermined') return null;
  return (
    <Notice
      tone="info"
      icon="notifications-active"
      message={t('notifications.permission.undetermined')}
      action={{ label: t('notifications.permission.allow'), onPress: requestIfUndetermined }}
    />
  );
}
