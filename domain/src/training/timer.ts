import * as z from 'zod';
import { calendarDateSchema } from '../common/calendar';
import { idSchema, instantSchema } from '../common/document';
import { MINUTE_MS } from '../common/durations';
import { countSparringRounds, ENTRY_LIMITS, type LocalEntry } from './entry';
import { routineItemSchema } from './routine';
import { listPhases, type TimerPhase } from './timerPhases';

export const PREPARATION_SEC = 10;

/** A workout in progress. With the current time, it determines everything that the timer shows. */
export const timerSchema = z.object({
  /** The id of the entry that the workout becomes. */
  entryId: idSchema,
  date: calendarDateSchema,
  routineName: z.string(),
  items: z.array(routineItemSchema).min(1),
  preparationSec: z.number(),
  /** Equals the number of phases once the routine has finished. */
  phaseIndex: z.int().min(0),
  /** The instant at which the two durations below were measured. Null while paused. */
  measuredAt: instantSchema.nullable(),
  phaseElapsedMs: z.number(),
  /** Time in rounds and rests, without the preparation and pauses. */
  activeMs: z.number(),
  skippedRoundNumbers: z.array(z.int()),
});
export type Timer = z.infer<typeof timerSchema>;

type TimerSetup = Pick<Timer, 'entryId' | 'date' | 'routineName' | 'items' | 'preparationSec'>;
type Workout = Pick<LocalEntry, 'date' | 'durationMin' | 'rows' | 'sparringRounds'>;

export function startTimer(setup: TimerSetup, now: number): Timer {
  const progress = { phaseIndex: 0, phaseElapsedMs: 0, activeMs: 0, skippedRoundNumbers: [] };
  return { ...setup, ...progress, measuredAt: now };
}

export function getPhases({ items, preparationSec }: Timer): TimerPhase[] {
  return listPhases(items, preparationSec);
}

/** Returns undefined once the routine has finished. */
export function getCurrentPhase(timer: Timer): TimerPhase | undefined {
  return getPhases(timer)[timer.phaseIndex];
}

export function getRemainingMs(timer: Timer): number {
  return (getCurrentPhase(timer)?.durationMs ?? 0) - timer.phaseElapsedMs;
}

/** Returns the timer as it is at `now`. A clock that was set back loses no progress. */
export function advanceTimer(timer: Timer, now: number): Timer {
  if (timer.measuredAt === null) return timer;
  let { phaseIndex, phaseElapsedMs, activeMs } = timer;
  let unspentMs = Math.max(0, now - timer.measuredAt);
  for (const phase of getPhases(timer).slice(phaseIndex)) {
    const spentMs = Math.min(unspentMs, phase.durationMs - phaseElapsedMs);
    unspentMs -= spentMs;
    phaseElapsedMs += spentMs;
    if (phase.kind !== 'preparation') activeMs += spentMs;
    if (phaseElapsedMs < phase.durationMs) break;
    phaseIndex += 1;
    phaseElapsedMs = 0;
  }
  return { ...timer, phaseIndex, phaseElapsedMs, activeMs, measuredAt: now };
}

export function pauseTimer(timer: Timer, now: number): Timer {
  return { ...advanceTimer(timer, now), measuredAt: null };
}

export function resumeTimer(timer: Timer, now: number): Timer {
  return { ...advanceTimer(timer, now), measuredAt: now };
}

/** Returns a stored timer paused where it was stored: nobody knows what happened after that. */
export function restoreTimer(timer: Timer): Timer {
  return { ...timer, measuredAt: null };
}

/** Moves to the start of the next phase. A round skipped before its halfway point is not logged. */
export function skipPhase(timer: Timer, now: number): Timer {
  const current = advanceTimer(timer, now);
  const phase = getCurrentPhase(current);
  if (!phase) return current;
  const isRoundSkipped = phase.kind === 'work' && current.phaseElapsedMs < phase.durationMs / 2;
  return {
    ...current,
    phaseIndex: current.phaseIndex + 1,
    phaseElapsedMs: 0,
    skippedRoundNumbers: current.skippedRoundNumbers.concat(
      isRoundSkipped ? phase.roundNumber : [],
    ),
  };
}

/** Returns what the editor is filled with: the completed rounds and the active time. */
export function summarizeWorkout(timer: Timer): Workout {
  const roundsByExercise = new Map<string, number>();
  for (const { kind, exercise, roundNumber } of getPhases(timer).slice(0, timer.phaseIndex)) {
    if (kind !== 'work' || timer.skippedRoundNumbers.includes(roundNumber)) continue;
    roundsByExercise.set(exercise, (roundsByExercise.get(exercise) ?? 0) + 1);
  }
  const rows = [...roundsByExercise].map(([exercise, rounds]) => ({
    exercise,
    rounds: Math.min(rounds, ENTRY_LIMITS.rounds),
  }));
  const activeMin = Math.round(timer.activeMs / MINUTE_MS);
  return {
    date: timer.date,
    durationMin: Math.min(Math.max(1, activeMin), ENTRY_LIMITS.durationMin),
    rows,
    sparringRounds: Math.min(countSparringRounds(rows), ENTRY_LIMITS.rounds),
  };
}
