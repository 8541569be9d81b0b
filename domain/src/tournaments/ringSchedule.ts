import { getSeoulDate } from '../common/calendar';
import { MINUTE_MS } from '../common/durations';
import { compareBouts, isContested, isSameRingDay, type Bout, type RingDay } from './bout';
import { getDayStart, type Tournament } from './tournament';

/** A boxer is notified when this many bouts, or fewer, remain before theirs. */
export const APPROACHING_BOUT_COUNT = 3;

const PACE_SAMPLE_COUNT = 5;
/** A gap between two results of more than this many scheduled bout lengths holds a break. */
const BREAK_FACTOR = 2.5;
/** Results closer than this were entered together, after the fact. */
const MIN_INTERVAL_MS = MINUTE_MS;

export function hasRingDay(
  { rings, startDate, endDate }: Pick<Tournament, 'rings' | 'startDate' | 'endDate'>,
  { date, ring }: RingDay,
): boolean {
  return rings.includes(ring) && date >= startDate && date <= endDate;
}

/** Returns the bouts of one ring on one day, in order. */
export function listRingBouts(bouts: Bout[], ringDay: RingDay): Bout[] {
  return bouts.filter((bout) => isSameRingDay(bout, ringDay)).sort(compareBouts);
}

/** Returns the first ring on today's date, or on the first day outside the tournament. */
export function getDefaultRingDay(
  { startDate, endDate, rings }: Tournament,
  today: string,
): RingDay {
  return { date: today >= startDate && today <= endDate ? today : startDate, ring: rings[0] ?? '' };
}

/** Returns whether the bout is still to be boxed. */
export function isBoutPending(tournament: Tournament, bout: Bout, today: string): boolean {
  return tournament.status === 'scheduled' && bout.result === null && bout.date >= today;
}

/** Returns the ring's first bout without a result, once that day's boxing has started. */
export function findBoutInProgress(
  tournament: Tournament,
  ringBouts: Bout[],
  now: number,
): Bout | null {
  const bout = ringBouts.find(({ result }) => result === null);
  if (!bout || tournament.status === 'cancelled' || bout.date !== getSeoulDate(now)) return null;
  return now >= getDayStart(tournament, bout.date) || ringBouts.some(isContested) ? bout : null;
}

function listFinishTimes(ringBouts: Bout[]): number[] {
  return ringBouts
    .filter(isContested)
    .flatMap(({ finishedAt }) => finishedAt ?? [])
    .sort((first, second) => first - second);
}

/** Returns the mean of the latest intervals between results, or null if there is none. */
function measurePace(finishTimes: number[], scheduledMs: number): number | null {
  const intervals = finishTimes
    .map((time, index) => time - (finishTimes[index - 1] ?? time))
    .filter((interval) => interval >= MIN_INTERVAL_MS && interval <= scheduledMs * BREAK_FACTOR)
    .slice(-PACE_SAMPLE_COUNT);
  if (intervals.length === 0) return null;
  return intervals.reduce((sum, interval) => sum + interval) / intervals.length;
}

export interface BoutEstimate {
  /** The unfinished bouts before this one, including the one in progress. */
  remainingCount: number;
  startsAt: number;
  basis: 'pace' | 'schedule';
}

export function estimateBout(
  tournament: Tournament,
  ringBouts: Bout[],
  bout: Bout,
  now: number,
): BoutEstimate {
  const remainingCount = ringBouts.filter(
    ({ order, result }) => order < bout.order && result === null,
  ).length;
  const finishTimes = listFinishTimes(ringBouts);
  const scheduledMs = tournament.boutMinutes * MINUTE_MS;
  const measuredMs = measurePace(finishTimes, scheduledMs);
  const paceMs = measuredMs ?? scheduledMs;
  const currentStartsAt = finishTimes.at(-1) ?? getDayStart(tournament, bout.date);
  // A bout that overruns, or a break, delays everything after it.
  const currentEndsAt = Math.max(now, currentStartsAt + paceMs);
  return {
    remainingCount,
    startsAt:
      remainingCount === 0
        ? Math.max(now, currentStartsAt)
        : currentEndsAt + (remainingCount - 1) * paceMs,
    basis: measuredMs === null ? 'schedule' : 'pace',
  };
}
