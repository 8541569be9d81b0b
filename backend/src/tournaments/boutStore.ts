import { hasRingDay } from '@onetwo/domain/tournaments/ringSchedule';
import { isDeepStrictEqual } from 'node:util';
import { AppError } from '@onetwo/domain/common/errors';
import { boutSchema, MAX_BOUT_COUNT, type Bout } from '@onetwo/domain/tournaments/bout';
import { tournamentSchema } from '@onetwo/domain/tournaments/tournament';
import {
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';

export function getBoutCollection(
  { firestore }: BackendContext,
  tournamentId: string,
): CollectionReference {
  return firestore.collection(`tournaments/${tournamentId}/bouts`);
}

export function serializeBout({ id: _id, finishedAt, ...fields }: Bout): DocumentData {
  return { ...fields, finishedAt: finishedAt === null ? null : Timestamp.fromMillis(finishedAt) };
}

export async function readBouts(transaction: Transaction, query: Query): Promise<Bout[]> {
  const { docs } = await transaction.get(query);
  return docs.flatMap((snapshot) => parseSnapshot(snapshot, boutSchema) ?? []);
}

export function requireBout(bouts: Bout[], boutId: string): Bout {
  const bout = bouts.find(({ id }) => id === boutId);
  if (!bout) throw new AppError('common.errors.notFound');
  return bout;
}

/** Writes the difference between two states of the same bouts. */
export function writeBoutChanges(
  transaction: Transaction,
  collection: CollectionReference,
  storedBouts: Bout[],
  changedBouts: Bout[],
): void {
  const remainingBouts = new Map(storedBouts.map((bout) => [bout.id, bout]));
  for (const bout of changedBouts) {
    const stored = remainingBouts.get(bout.id);
    remainingBouts.delete(bout.id);
    if (isDeepStrictEqual(stored, bout)) continue;
    // A move keeps the revision, so that renumbering a ring does not refuse a result in progress.
    const { date, ring, order } = bout;
    const isEdited = stored && !isDeepStrictEqual({ ...stored, date, ring, order }, bout);
    const revision = isEdited ? stored.revision + 1 : bout.revision;
    transaction.set(collection.doc(bout.id), serializeBout({ ...bout, revision }));
  }
  for (const boutId of remainingBouts.keys()) transaction.delete(collection.doc(boutId));
}

/** Replaces a tournament's bouts with what `changeBouts` returns, in one transaction. */
export async function updateBouts(
  context: BackendContext,
  tournamentId: string,
  changeBouts: (bouts: Bout[]) => Bout[],
): Promise<void> {
  const collection = getBoutCollection(context, tournamentId);
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(context.firestore.doc(`tournaments/${tournamentId}`));
    const tournament = parseSnapshot(snapshot, tournamentSchema);
    if (!tournament) throw new AppError('common.errors.notFound');
    const storedBouts = await readBouts(transaction, collection);
    const changedBouts = changeBouts(storedBouts);
    if (changedBouts.length > MAX_BOUT_COUNT) throw new AppError('tournaments.errors.tooManyBouts');
    if (!changedBouts.every((bout) => hasRingDay(tournament, bout))) {
      throw new AppError('tournaments.errors.unknownRingOrDate');
    }
    writeBoutChanges(transaction, collection, storedBouts, changedBouts);
  });
}
