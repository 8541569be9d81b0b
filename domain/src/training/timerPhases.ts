import type { RoutineItem } from './routine';

export interface TimerPhase {
  kind: 'preparation' | 'work' | 'rest';
  durationMs: number;
  /** The exercise and round in progress. A preparation or rest has those of the next round. */
  exercise: string;
  /** Counts from 1 through the whole routine. */
  roundNumber: number;
}

/** Lists a routine's phases in order. The last round has no rest after it. */
export function listPhases(items: readonly RoutineItem[], preparationSec: number): TimerPhase[] {
  const rounds = items.flatMap((item) => Array.from({ length: item.rounds }, () => item));
  return rounds.flatMap(({ exercise, roundSec }, index): TimerPhase[] => {
    const previousRound = rounds[index - 1];
    const round = { exercise, roundNumber: index + 1 };
    const leadIn: TimerPhase = previousRound
      ? { ...round, kind: 'rest', durationMs: previousRound.restSec * 1000 }
      : { ...round, kind: 'preparation', durationMs: preparationSec * 1000 };
    const work: TimerPhase = { ...round, kind: 'work', durationMs: roundSec * 1000 };
    return leadIn.durationMs > 0 ? [leadIn, work] : [work];
  });
}

export function countRounds(items: readonly { rounds: number }[]): number {
  return items.reduce((total, { rounds }) => total + rounds, 0);
}

export function calculateDurationMs(phases: TimerPhase[]): number {
  return phases.reduce((total, { durationMs }) => total + durationMs, 0);
}

/** Formats `seconds` as `m:ss`. */
export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
