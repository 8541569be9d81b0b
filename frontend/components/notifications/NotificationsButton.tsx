import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications';
import { requireSignIn } from '../../store/signInPromptStore';
import { IconButton } from '../common/IconButton';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="notifications-none"
      label={t('notifications.title')}
      count={useUnreadNotificationCount()}
      onPress={() => requireSignIn(() => router.push('/notifications'))}
    />
  );
}
