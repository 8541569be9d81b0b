import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { AppError } from '@onetwo/domain/common/errors';
import { hasEnteredResult } from '@onetwo/domain/tournaments/advancement';
import { createBout, getEntrant, type Bout } from '@onetwo/domain/tournaments/bout';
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

// Every handler accepts the repeat of a request whose acknowledgement was lost.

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
    if (storedBout) return applyEdit(bouts, storedBout, details, 0);
    const { division, weightClass } = details;
    const order = getNextOrder(bouts, ringDay);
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

export function createBracket(
  context: BackendContext,
  { tournamentId, bracketId, fields }: OperatorInput<'createBracket'>,
): Promise<void> {
  return updateBouts(context, tournamentId, (bouts) => {
    if (bouts.some(({ id }) => id.startsWith(`${bracketId}-`))) return bouts;
    if (bouts.some((bout) => getCategoryKey(bout) === getCategoryKey(fields))) {
      throw new AppError('tournaments.errors.bracketExists');
    }
    const order = getNextOrder(bouts, fields);
    return [...bouts, ...generateBracket({ ...fields, bracketId, order })];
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
