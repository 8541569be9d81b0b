import { AppError } from '@onetwo/domain/common/errors';
import { applyResult, hasOutcome } from '@onetwo/domain/tournaments/advancement';
import { boutSchema, type Bout } from '@onetwo/domain/tournaments/bout';
import type { OperatorInput } from '@onetwo/domain/tournaments/operatorInputs';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import { getBoutCollection, readBouts, writeBoutChanges } from './boutStore';

/** Reads one category, which holds the whole bracket, so that the rings do not lock each other. */
function readCategoryBouts(
  transaction: Transaction,
  collection: CollectionReference,
  { division, weightClass }: Bout,
): Promise<Bout[]> {
  const query = collection
    .where('division', '==', division)
    .where('weightClass', '==', weightClass);
  return readBouts(transaction, query);
}

export async function recordResult(
  context: BackendContext,
  {
    tournamentId,
    boutId,
    expectedRevision,
    outcome,
    clearedBoutIds,
  }: OperatorInput<'recordResult'>,
): Promise<void> {
  const collection = getBoutCollection(context, tournamentId);
  await context.firestore.runTransaction(async (transaction) => {
    const bout = parseSnapshot(await transaction.get(collection.doc(boutId)), boutSchema);
    if (!bout) throw new AppError('common.errors.notFound');
    if (hasOutcome(bout, outcome)) return;
    if (bout.revision !== expectedRevision) throw new AppError('tournaments.errors.conflict');
    const storedBouts = await readCategoryBouts(transaction, collection, bout);
    const { bouts, clearedBouts } = applyResult(storedBouts, bout, outcome, Date.now());
    if (clearedBouts.some(({ id }) => !clearedBoutIds.includes(id))) {
      throw new AppError('tournaments.errors.laterBoutHasResult');
    }
    writeBoutChanges(transaction, collection, storedBouts, bouts);
  });
}
