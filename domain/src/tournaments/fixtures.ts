import { applyResult } from './advancement';
import { NO_OUTCOME, type Bout, type Entrant, type Outcome } from './bout';
import { generateBracket } from './generateBracket';
import type { Tournament } from './tournament';

// Builders that the tests of this directory, of the Functions and of the screens share.

export const RED_WINS: Outcome = { ...NO_OUTCOME, result: 'red', method: 'decision' };
export const BLUE_WINS: Outcome = { ...NO_OUTCOME, result: 'blue', method: 'decision' };
export const BOTH_WITHDRAW: Outcome = { ...NO_OUTCOME, result: 'noContest', method: 'walkover' };
export const DRAW: Outcome = { ...NO_OUTCOME, result: 'draw' };

export function buildTournament(overrides: Partial<Tournament> = {}): Tournament {
  return {
    id: 'cup',
    name: '한강배 생활체육 복싱대회',
    venue: '마포구민체육센터',
    startDate: '2099-05-16',
    endDate: '2099-05-17',
    startTime: '10:00',
    boutMinutes: 8,
    registrationUrl: '',
    regOpensAt: Date.parse('2099-04-20T09:00:00+09:00'),
    regClosesAt: Date.parse('2099-05-10T18:00:00+09:00'),
    weightClasses: ['-65kg', '-70kg'],
    rings: ['A', 'B'],
    status: 'scheduled',
    revision: 0,
    ...overrides,
  };
}

export function buildEntrants(count: number): Entrant[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `entrant-${index}`,
    name: `선수${index}`,
    gymName: `체육관${index}`,
    gymId: `gym-${index}`,
    userId: `user-${index}`,
  }));
}

/** The final is `b-1`, and the semifinals are `b-2` and `b-3`. */
export function buildBracket(entrants: Entrant[]): Bout[] {
  const slot = { date: '2099-05-16', ring: 'A', order: 1 };
  return generateBracket({
    bracketId: 'b',
    entrants,
    division: '일반부',
    weightClass: '-65kg',
    ...slot,
  });
}

export function getBout(bouts: Bout[], boutId: string): Bout {
  const bout = bouts.find(({ id }) => id === boutId);
  if (!bout) throw new Error(`No bout has id ${boutId}`);
  return bout;
}

/** Applies each outcome, in order, to the bout whose id is its key. */
export function applyResults(bouts: Bout[], outcomes: Record<string, Outcome>): Bout[] {
  return Object.entries(outcomes).reduce(
    (current, [boutId, outcome]) =>
      applyResult(current, getBout(current, boutId), outcome, 1).bouts,
    bouts,
  );
}
