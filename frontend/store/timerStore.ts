import type { Timer } from '@onetwo/domain/training/timer';
import { create } from 'zustand';

interface TimerState {
  /** The workout in progress. Undefined until the stored one has been read. */
  timer: Timer | null | undefined;
  /** Whether the app was killed during this workout, which has not been resumed since. */
  isInterrupted: boolean;
}

export const useTimerStore = create<TimerState>(() => ({ timer: undefined, isInterrupted: false }));

/** Applies `transition` to the workout in progress at the current time, and returns the result. */
export function updateTimer(transition: (timer: Timer, now: number) => Timer): Timer | null {
  const { timer, isInterrupted } = useTimerStore.getState();
  if (!timer) return null;
  const nextTimer = transition(timer, Date.now());
  useTimerStore.setState({
    timer: nextTimer,
    isInterrupted: isInterrupted && nextTimer.measuredAt === null,
  });
  return nextTimer;
}
