import { getLocalDate } from '@onetwo/domain/common/calendar';
import type { RoutineItem } from '@onetwo/domain/training/routine';
import { PREPARATION_SEC, startTimer } from '@onetwo/domain/training/timer';
import { router } from 'expo-router';
import { i18n } from '../../lib/i18n';
import { logError } from '../../lib/logError';
import type { Databases } from '../../lib/ports';
import { createDocumentId } from '../../services/common/documents';
import {
  hasAskedForExactAlarms,
  needsExactAlarmPermission,
  openExactAlarmSettings,
} from '../../services/training/exactAlarms';
import { confirmAction } from '../../store/dialogStore';
import { useTimerStore } from '../../store/timerStore';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

async function requestExactAlarmsOnce(databases: Databases): Promise<void> {
  if (!needsExactAlarmPermission() || (await hasAskedForExactAlarms.read(databases, null))) return;
  await hasAskedForExactAlarms.write(databases, null, true);
  const isAccepted = await confirmAction({
    icon: 'alarm',
    title: i18n.t('timer.exactAlarms.title'),
    message: i18n.t('timer.exactAlarms.message'),
    confirmLabel: i18n.t('common.actions.openSettings'),
    cancelLabel: i18n.t('timer.exactAlarms.decline'),
  });
  if (isAccepted) await openExactAlarmSettings();
}

/** Returns a function that asks for the background bells' permissions, then opens the timer. */
export function useStartRoutine(): (routineName: string, items: RoutineItem[]) => Promise<void> {
  const { databases, firestore } = useServices();
  const { requestIfUndetermined } = useNotificationPermission();

  return async (routineName, items) => {
    await requestIfUndetermined()
      .then(() => requestExactAlarmsOnce(databases))
      .catch((error) => logError('Requesting timer permissions failed', error));
    // A workout in progress is reopened, never replaced.
    if (!useTimerStore.getState().timer) {
      const now = Date.now();
      const entry = { entryId: createDocumentId(firestore), date: getLocalDate(now) };
      const timer = startTimer(
        { ...entry, routineName, items, preparationSec: PREPARATION_SEC },
        now,
      );
      useTimerStore.setState({ timer, isInterrupted: false });
    }
    // Replaces the routine list, if it is open over the tabs, so that the workout ends on the log.
    if (router.canDismiss()) router.replace('/timer');
    else router.navigate('/timer');
  };
}
