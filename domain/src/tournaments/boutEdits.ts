import { AppError } from '../common/errors';
import { advanceEntrants, hasEnteredResult } from './advancement';
import {
  assignEntrant,
  CORNERS,
  isSameRingDay,
  listSourceBoutIds,
  type Bout,
  type BoutSlot,
  type RingDay,
} from './bout';
import { listBrackets } from './brackets';
import type { BoutDetails } from './operatorInputs';
import { listRingBouts } from './ringSchedule';

/** Returns the number that follows the last bout of a ring's day. */
export function getNextOrder(bouts: Bout[], ringDay: RingDay): number {
  return (listRingBouts(bouts, ringDay).at(-1)?.order ?? 0) + 1;
}

/** Returns whether the schedule shows that `source` cannot be over before `bout` starts. */
function isScheduledTooEarly(bout: BoutSlot, source: BoutSlot): boolean {
  return isSameRingDay(bout, source) ? bout.order <= source.order : bout.date < source.date;
}

function replaceEntrants(bout: Bout, details: BoutDetails): Bout {
  return CORNERS.reduce((editedBout, corner) => {
    if (bout[`${corner}EntrantId`] === (details[corner]?.id ?? null)) return editedBout;
    if (bout[`${corner}SourceBoutId`] !== null || hasEnteredResult(bout)) {
      throw new AppError('tournaments.errors.entrantLocked');
    }
    return assignEntrant(editedBout, corner, details[corner]);
  }, bout);
}

function updateEntrants(bout: Bout, { red, blue }: BoutDetails): Bout {
  return CORNERS.reduce((editedBout, corner) => {
    const entrant = [red, blue].find((edited) => edited?.id === bout[`${corner}EntrantId`]);
    return entrant ? assignEntrant(editedBout, corner, entrant) : editedBout;
  }, bout);
}

/**
 * Applies `details` to `target`. The category changes for its whole bracket, and a boxer's name
 * and links for every bout of that boxer.
 */
export function applyBoutDetails(bouts: Bout[], target: Bout, details: BoutDetails): Bout[] {
  const { division, weightClass, round } = details;
  const bracketBouts = listBrackets(bouts)
    .map(({ rounds }) => rounds.flat())
    .find((candidates) => candidates.some(({ id }) => id === target.id));
  return advanceEntrants(
    bouts
      .map((bout) => (bracketBouts?.includes(bout) ? { ...bout, division, weightClass } : bout))
      .map((bout) => (bout.id === target.id ? replaceEntrants({ ...bout, round }, details) : bout))
      .map((bout) => updateEntrants(bout, details)),
  );
}

/** Returns the new numbers of the other bouts. Numbers are printed on paper, so few change. */
function renumberRing(otherBouts: Bout[], target: Bout, slot: BoutSlot): Map<string, number> {
  const ringBouts = listRingBouts(otherBouts, slot);
  if (!ringBouts.some(({ order }) => order === slot.order)) return new Map();
  if (isSameRingDay(target, slot)) {
    const orders = [target, ...ringBouts]
      .map(({ order }) => order)
      .filter((order) => order !== slot.order)
      .sort((first, second) => first - second);
    return new Map(ringBouts.map(({ id, order }, index) => [id, orders[index] ?? order]));
  }
  const displacedBouts = ringBouts
    .filter(({ order }) => order >= slot.order)
    .filter(({ order }, index) => order === slot.order + index);
  return new Map(displacedBouts.map(({ id, order }) => [id, order + 1]));
}

/** Moves `target` to `slot`. A bout that holds that number makes way. */
export function applyBoutMove(bouts: Bout[], target: Bout, slot: BoutSlot): Bout[] {
  const otherBouts = bouts.filter(({ id }) => id !== target.id);
  const ordersById = renumberRing(otherBouts, target, slot);
  const renumberedBouts = otherBouts.map((bout) => ({
    ...bout,
    order: ordersById.get(bout.id) ?? bout.order,
  }));
  const breaksBracketOrder = renumberedBouts.some(
    (bout) =>
      (listSourceBoutIds(target).includes(bout.id) && isScheduledTooEarly(slot, bout)) ||
      (listSourceBoutIds(bout).includes(target.id) && isScheduledTooEarly(bout, slot)),
  );
  if (breaksBracketOrder) throw new AppError('tournaments.errors.bracketOrder');
  return [...renumberedBouts, { ...target, ...slot }];
}

/** Removes bouts. A corner that waited for one of them becomes undecided, without a source. */
export function removeBouts(bouts: Bout[], boutIds: ReadonlySet<string>): Bout[] {
  const detachSources = (bout: Bout): Bout =>
    CORNERS.filter((corner) => boutIds.has(bout[`${corner}SourceBoutId`] ?? '')).reduce(
      (detachedBout, corner) => ({ ...detachedBout, [`${corner}SourceBoutId`]: null }),
      bout,
    );
  return advanceEntrants(bouts.filter(({ id }) => !boutIds.has(id)).map(detachSources));
}
