import { getCurrentPhase, pauseTimer, type Timer } from '@onetwo/domain/training/timer';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useDiscardWorkout, useLogWorkout } from '../../../hooks/training/useEndWorkout';
import { useTimerClock } from '../../../hooks/training/useTimerClock';
import { goBack } from '../../../lib/navigation';
import { showActionSheet } from '../../../store/dialogStore';
import { updateTimer } from '../../../store/timerStore';
import { TimerFace } from './TimerFace';

interface RunningTimerProps {
  timer: Timer;
  /** Called as the screen is left, after the workout was logged or discarded. */
  onEnd: () => void;
}

export function RunningTimer({ timer, onEnd }: RunningTimerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const logWorkout = useLogWorkout();
  const discardWorkout = useDiscardWorkout();
  useTimerClock(timer);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function leaveTimer(navigate: () => void): void {
    isLeavingRef.current = true;
    navigate();
    onEnd();
  }

  function openEditor(endedTimer: Timer): void {
    logWorkout.mutate(endedTimer, {
      onSuccess: () =>
        leaveTimer(() => router.replace(`/entries/edit?entryId=${endedTimer.entryId}`)),
    });
  }

  function discardAndLeave(): void {
    discardWorkout();
    leaveTimer(goBack);
  }

  function showStopOptions(): void {
    const pausedTimer = updateTimer(pauseTimer) ?? timer;
    showActionSheet({
      title: t('timer.stop.title'),
      actions: [
        { label: t('timer.stop.save'), icon: 'edit', onPress: () => openEditor(pausedTimer) },
        {
          label: t('timer.stop.discard'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: discardAndLeave,
        },
      ],
    });
  }

  usePreventRemove(true, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else showStopOptions();
  });

  const isFinished = getCurrentPhase(timer) === undefined;
  const handleFinish = useEffectEvent(() => openEditor(timer));
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);

  return <TimerFace timer={timer} onStop={showStopOptions} onLog={() => openEditor(timer)} />;
}
