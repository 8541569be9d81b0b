import type { FightResult } from '../profile/fightResult';
import { getOppositeCorner, hasBothEntrants, type Bout, type Corner } from './bout';
import type { Tournament } from './tournament';

/**
 * Returns the record entry of the boxer in `corner`, or null if the bout does not count. The id
 * derives from the bout, so that one bout is added once.
 */
export function getBoutRecord(
  tournament: Tournament,
  bout: Bout,
  corner: Corner,
): FightResult | null {
  if (bout.result === null || bout.result === 'noContest' || !hasBothEntrants(bout)) return null;
  const decidedOutcome = bout.result === corner ? 'win' : 'loss';
  return {
    id: `${tournament.id}-${bout.id}`,
    tournamentName: tournament.name,
    date: bout.date,
    weightClass: bout.weightClass,
    outcome: bout.result === 'draw' ? 'draw' : decidedOutcome,
    method: bout.method ?? 'decision',
    opponentName: bout[`${getOppositeCorner(corner)}Name`] ?? '',
  };
}
