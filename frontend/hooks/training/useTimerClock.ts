import {
  advanceTimer,
  getCurrentPhase,
  getRemainingMs,
  type Timer,
} from '@onetwo/domain/training/timer';
import { findDueSound } from '@onetwo/domain/training/timerCues';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { logError } from '../../lib/logError';
import { storedTimer } from '../../services/training/timer';
import {
  cancelTimerNotifications,
  scheduleTimerNotifications,
} from '../../services/training/timerNotifications';
import { playTimerCue, prepareTimerSounds } from '../../services/training/timerSounds';
import { useSettingsStore } from '../../store/settingsStore';
import { updateTimer } from '../../store/timerStore';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';

function logTimerError(error: unknown): void {
  logError('A timer side effect failed', error);
}

function handleTick(timer: Timer, now: number): Timer {
  const sound = findDueSound(timer, now);
  // In the background, notifications ring the bells.
  if (sound && AppState.currentState !== 'background') playTimerCue(sound);
  return advanceTimer(timer, now);
}

/** Keeps the stored workout current: its time, its bells, and its copy in SQLite. */
export function useTimerClock(timer: Timer): void {
  const { databases, notifier } = useServices();
  const uid = useUid();

  useEffect(() => {
    prepareTimerSounds().catch(logTimerError);
  }, []);

  // Each tick is aimed at the next whole second of the phase, so that delays do not add up.
  useEffect(() => {
    if (timer.measuredAt === null || !getCurrentPhase(timer)) return undefined;
    const tickAt = timer.measuredAt + (getRemainingMs(timer) % 1000 || 1000);
    const timeout = setTimeout(() => updateTimer(handleTick), Math.min(tickAt - Date.now(), 1000));
    return () => clearTimeout(timeout);
  }, [timer]);

  const persistTimer = useEffectEvent((latestTimer: Timer = timer) => {
    storedTimer.write(databases, uid, latestTimer).catch(logTimerError);
  });
  const isPaused = timer.measuredAt === null;
  useEffect(() => persistTimer(), [timer.phaseIndex, isPaused]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'inactive') return;
      const latestTimer = updateTimer(advanceTimer);
      if (appState === 'background' && latestTimer) {
        persistTimer(latestTimer);
        const { locale } = useSettingsStore.getState();
        scheduleTimerNotifications(notifier, latestTimer, locale).catch(logTimerError);
      } else {
        cancelTimerNotifications(notifier).catch(logTimerError);
      }
    });
    return () => {
      subscription.remove();
      cancelTimerNotifications(notifier).catch(logTimerError);
    };
  }, [notifier]);
}
