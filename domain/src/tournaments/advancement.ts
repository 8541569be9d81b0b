import { AppError } from '../common/errors';
import {
  assignEntrant,
  CORNERS,
  getAdvancingEntrant,
  getEntrant,
  getOppositeCorner,
  hasBothEntrants,
  isDoubleWithdrawal,
  NO_OUTCOME,
  type Bout,
  type Corner,
  type Outcome,
} from './bout';

/** A result with an empty corner is a walkover that `advanceEntrants` derived. */
export function hasEnteredResult(bout: Bout): boolean {
  return bout.result !== null && hasBothEntrants(bout);
}

export function hasOutcome(bout: Bout, outcome: Outcome): boolean {
  return (
    bout.result === outcome.result &&
    bout.method === outcome.method &&
    bout.advancingCorner === outcome.advancingCorner
  );
}

/** A vacant corner will never be filled. A corner that is only undecided gives no walkover. */
function deriveWalkover(bout: Bout, vacantCorners: Corner[]): Outcome {
  const [vacantCorner] = vacantCorners;
  if (!vacantCorner) return NO_OUTCOME;
  if (vacantCorners.length === 2) return { ...NO_OUTCOME, result: 'noContest', method: 'walkover' };
  const remainingCorner = getOppositeCorner(vacantCorner);
  return getEntrant(bout, remainingCorner)
    ? { ...NO_OUTCOME, result: remainingCorner, method: 'walkover' }
    : NO_OUTCOME;
}

/**
 * Fills every corner from its source bout, through all rounds. An entered result is cleared if
 * either of its boxers changes.
 */
export function advanceEntrants(bouts: Bout[]): Bout[] {
  const boutsById = new Map(bouts.map((bout) => [bout.id, bout]));
  const resolvedById = new Map<string, Bout>();

  function resolveBout(bout: Bout): Bout {
    const cachedBout = resolvedById.get(bout.id);
    if (cachedBout) return cachedBout;
    // Set before the recursion, so that a cycle of source bouts terminates.
    resolvedById.set(bout.id, bout);

    let resolved = bout;
    const vacantCorners: Corner[] = [];
    for (const corner of CORNERS) {
      const storedSource = boutsById.get(bout[`${corner}SourceBoutId`] ?? '');
      if (!storedSource) continue;
      const source = resolveBout(storedSource);
      resolved = assignEntrant(resolved, corner, getAdvancingEntrant(source));
      if (isDoubleWithdrawal(source)) vacantCorners.push(corner);
    }

    const hasSameEntrants =
      resolved.redEntrantId === bout.redEntrantId && resolved.blueEntrantId === bout.blueEntrantId;
    if (!(hasSameEntrants && hasEnteredResult(bout))) {
      resolved = { ...resolved, ...deriveWalkover(resolved, vacantCorners), finishedAt: null };
    }
    resolvedById.set(bout.id, resolved);
    return resolved;
  }

  return bouts.map(resolveBout);
}

interface ResultChange {
  bouts: Bout[];
  /** The later bouts, as they were, whose entered results the change clears. */
  clearedBouts: Bout[];
}

/** Sets or clears the result of `target` and advances the winner. */
export function applyResult(
  bouts: Bout[],
  target: Bout,
  outcome: Outcome,
  now: number,
): ResultChange {
  if (!hasBothEntrants(target)) throw new AppError('tournaments.errors.cornerUndecided');
  // A correction keeps the first time, which the ring's pace is measured from.
  const finishedAt = outcome.result === null ? null : (target.finishedAt ?? now);
  const advancedBouts = advanceEntrants(
    bouts.map((bout) => (bout.id === target.id ? { ...bout, ...outcome, finishedAt } : bout)),
  );
  const decidedIds = new Set(advancedBouts.filter(hasEnteredResult).map(({ id }) => id));
  return {
    bouts: advancedBouts,
    clearedBouts: bouts.filter(
      (bout) => bout.id !== target.id && hasEnteredResult(bout) && !decidedIds.has(bout.id),
    ),
  };
}
