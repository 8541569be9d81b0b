import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { AppError } from '@onetwo/domain/common/errors';
import { hasEnteredResult } from '@onetwo/domain/tournaments/advancement';
import {
  CORNERS,
  createBout,
  getEntrant,
  isSameRingDay,
  type Bout,
} from '@onetwo/domain/tournaments/bout';
import {
  applyBoutDetails,
  applyBoutMove,
  getNextOrder,
  removeBouts,
} from '@onetwo/domain/tournaments/boutEdits';
import { generateBracket } from '@onetwo/domain/tournaments/generateBracket';
import { getCategoryKey } from '@onetwo/domain/tournaments/labels';
import type { BoutDetails, OperatorInput } from '@onetwo/domain/tournaments/operatorInputs';
import { planImport } from '@onetwo/domain/tournaments/planImport';
import type { BackendContext } from '../common/context';
import { requireBout, updateBouts } from './boutStore';

// Every handler accepts the repeat of a request whose acknowledgement was lost. A creation that
// was edited before its repeat replaces its first version.

function applyEdit(bouts: Bout[], bout: Bout, details: BoutDetails, revision: number): Bout[] {
  const { division, weightClass, round } = bout;
  const [red, blue] = [getEntrant(bout, 'red'), getEntrant(bout, 'blue')];
  if (isDeepStrictEqual(details, { division, weightClass, round, red, blue })) return bouts;
  if (bout.revision !== revision) throw new AppError('tournaments.errors.conflict');
  return applyBoutDetails(bouts, bout, details);
}

export function addBout(
  context: BackendContext,
  { tournamentId, boutId, details, ...ringDay }: OperatorInput<'addBout'>,
): Promise<void> {
  return updateBouts(context, tournamentId, (bouts) => {
    const storedBout = bouts.find(({ id }) => id === boutId);
    const order = getNextOrder(bouts, ringDay);
    if (storedBout) {
      const editedBouts = applyEdit(bouts, storedBout, details, 0);
      if (isSameRingDay(storedBout, ringDay)) return editedBouts;
      return applyBoutMove(editedBouts, requireBout(editedBouts, boutId), { ...ringDay, order });
    }
    const { division, weightClass } = details;
    const bout = createBout({ id: boutId, ...ringDay, order, division, weightClass });
    return applyBoutDetails([...bouts, bout], bout, details);
  });
}

export function editBout(
  context: BackendContext,
  { tournamentId, boutId, expectedRevision, details }: OperatorInput<'editBout'>,
): Promise<void> {
  return updateBouts(context, tournamentId, (bouts) =>
    applyEdit(bouts, requireBout(bouts, boutId), details, expectedRevision),
  );
}

export function moveBout(
  context: BackendContext,
  { tournamentId, boutId, ...slot }: OperatorInput<'moveBout'>,
): Promise<void> {
  return updateBouts(context, tournamentId, (bouts) =>
    applyBoutMove(bouts, requireBout(bouts, boutId), slot),
  );
}

export function deleteBout(
  context: BackendContext,
  { tournamentId, boutId }: OperatorInput<'deleteBout'>,
): Promise<void> {
  return updateBouts(context, tournamentId, (bouts) => {
    if (bouts.some((bout) => bout.id === boutId && hasEnteredResult(bout))) {
      throw new AppError('tournaments.errors.boutHasResult');
    }
    return removeBouts(bouts, new Set([boutId]));
  });
}

/** Returns what the bracket form determines of each bout: neither its number nor a result. */
function describeDraw(bouts: Bout[]): Map<string, unknown> {
  return new Map(
    bouts.map((bout) => {
      const { id, division, weightClass, date, ring } = bout;
      const corners = CORNERS.map(
        (corner) => bout[`${corner}SourceBoutId`] ?? getEntrant(bout, corner),
      );
      return [id, { division, weightClass, date, ring, corners }];
    }),
  );
}

export function createBracket(
  context: BackendContext,
  { tournamentId, bracketId, fields }: OperatorInput<'createBracket'>,
): Promise<void> {
  return updateBouts(context, tournamentId, (bouts) => {
    const storedBracket = bouts.filter(({ id }) => id.startsWith(`${bracketId}-`));
    const bracket = generateBracket({ ...fields, bracketId, order: getNextOrder(bouts, fields) });
    if (isDeepStrictEqual(describeDraw(storedBracket), describeDraw(bracket))) return bouts;
    // Members may have claimed the stored entrants, whose ids another draw would reassign.
    if (storedBracket.length > 0) throw new AppError('common.errors.alreadyReceived');
    if (bouts.some((bout) => getCategoryKey(bout) === getCategoryKey(fields))) {
      throw new AppError('tournaments.errors.bracketExists');
    }
    return [...bouts, ...bracket];
  });
}

export function importBouts(
  context: BackendContext,
  { tournamentId, rows, removedBoutIds }: OperatorInput<'importBouts'>,
): Promise<void> {
  return updateBouts(context, tournamentId, (bouts) => {
    const plan = planImport(bouts, rows, randomUUID());
    if (plan.removedBouts.some(({ id }) => !removedBoutIds.includes(id))) {
      throw new AppError('tournaments.errors.conflict');
    }
    return plan.bouts;
  });
}
