import { restoreTimer } from '@onetwo/domain/training/timer';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { logError } from '../../lib/logError';
import { storedTimer } from '../../services/training/timer';
import { cancelTimerNotifications } from '../../services/training/timerNotifications';
import { useTimerStore } from '../../store/timerStore';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';

/** Reopens, paused, the account's workout that was in progress when the app was killed. */
export function useTimerRestore(): void {
  const { databases, notifier } = useServices();
  const uid = useUid();

  useEffect(() => {
    let isCurrentAccount = true;
    cancelTimerNotifications(notifier).catch((error) =>
      logError('Cancelling timer notifications failed', error),
    );
    void storedTimer
      .read(databases, uid)
      .catch((error) => logError('Reading the stored timer failed', error))
      .then((timer) => {
        if (!isCurrentAccount) return;
        useTimerStore.setState({ timer: timer ? restoreTimer(timer) : null, isInterrupted: true });
        if (timer) router.navigate('/timer');
      });
    return () => {
      isCurrentAccount = false;
    };
  }, [databases, notifier, uid]);
}
