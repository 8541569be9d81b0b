import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useNotificationPermission } from '../../../hooks/notifications/useNotificationPermission';
import {
  needsExactAlarmPermission,
  openExactAlarmSettings,
} from '../../../services/training/exactAlarms';
import { showErrorToast } from '../../../store/toastStore';
import { Notice } from '../../common/Notice';

/** Says what keeps the bells from ringing in the background, with the way to change it. */
export function BackgroundBellNotices(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useNotificationPermission();
  const label = t('common.actions.openSettings');

  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        message={t('timer.notificationsOff')}
        action={{ label, onPress: () => void Linking.openSettings() }}
      />
    );
  }
  if (!needsExactAlarmPermission()) return null;
  return (
    <Notice
      tone="neutral"
      icon="alarm"
      title={t('timer.exactAlarms.title')}
      message={t('timer.exactAlarms.message')}
      action={{ label, onPress: () => void openExactAlarmSettings().catch(showErrorToast) }}
    />
  );
}
