import { MINUTE_MS } from '@onetwo/domain/common/durations';
import { applyResult } from '@onetwo/domain/tournaments/advancement';
import {
  hasBothEntrants,
  type Bout,
  type Outcome,
  type RingDay,
} from '@onetwo/domain/tournaments/bout';
import { getRoundSizes, listBrackets } from '@onetwo/domain/tournaments/brackets';
import { generateBracket } from '@onetwo/domain/tournaments/generateBracket';
import { createBoxerKim, createEntrant } from './entrants';

/** `kimIndex` is the position of `boxerkim` in the draw. */
export type CategoryPlan = [
  division: string,
  weightClass: string,
  entrantCount: number,
  kimIndex?: number,
];

const BOUT_INTERVAL_MS = 7 * MINUTE_MS;
const METHODS = [
  'decision',
  'decision',
  'RSC',
  'decision',
  'decision',
  'KO',
  'decision',
  'ABD',
] as const;

/** Draws each category and orders the ring as organisers do: every early round, then the finals. */
export function createRingBouts(
  tournamentId: string,
  ringDay: RingDay,
  firstSerial: number,
  plans: CategoryPlan[],
): Bout[] {
  let serial = firstSerial;
  const bouts = plans.flatMap(([division, weightClass, entrantCount, kimIndex]) => {
    const entrants = Array.from({ length: entrantCount }, (_, index) =>
      index === kimIndex
        ? createBoxerKim(tournamentId)
        : createEntrant(tournamentId, serial + index, division),
    );
    serial += entrantCount;
    return generateBracket({
      ...ringDay,
      bracketId: `bracket${serial}`,
      order: 1,
      division,
      weightClass,
      entrants,
    });
  });
  const roundSizes = getRoundSizes(listBrackets(bouts));
  return bouts
    .sort((first, second) => (roundSizes.get(second.id) ?? 0) - (roundSizes.get(first.id) ?? 0))
    .map((bout, index) => ({ ...bout, order: index + 1 }));
}

function chooseOutcome({ order, redUserId, blueUserId }: Bout): Outcome {
  const isRedWinner = redUserId !== null || (blueUserId === null && order % 3 !== 0);
  return {
    result: isRedWinner ? 'red' : 'blue',
    method: METHODS[order % METHODS.length] ?? 'decision',
    advancingCorner: null,
  };
}

/** Gives results to the ring's first `count` bouts, the last of them at `lastFinishedAt`. */
export function finishBouts(ringBouts: Bout[], count: number, lastFinishedAt: number): Bout[] {
  let bouts = ringBouts;
  for (let index = 0; index < count; index += 1) {
    const bout = bouts[index];
    if (!bout || !hasBothEntrants(bout)) continue;
    const outcome: Outcome =
      bout.order === 7 && bout.ring === 'A'
        ? { result: 'draw', method: null, advancingCorner: 'blue' }
        : chooseOutcome(bout);
    ({ bouts } = applyResult(
      bouts,
      bout,
      outcome,
      lastFinishedAt - (count - 1 - index) * BOUT_INTERVAL_MS,
    ));
  }
  return bouts;
}
