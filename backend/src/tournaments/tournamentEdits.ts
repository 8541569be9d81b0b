import { hasRingDay } from '@onetwo/domain/tournaments/ringSchedule';
import { isDeepStrictEqual } from 'node:util';
import { addCalendarDays } from '@onetwo/domain/common/days';
import { AppError } from '@onetwo/domain/common/errors';
import type { Bout } from '@onetwo/domain/tournaments/bout';
import type { OperatorInput, TournamentFields } from '@onetwo/domain/tournaments/operatorInputs';
import {
  countDaysBetween,
  tournamentSchema,
  type Tournament,
} from '@onetwo/domain/tournaments/tournament';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import { getBoutCollection, readBouts, writeBoutChanges } from './boutStore';

export function serializeTournament({ id: _id, ...fields }: Tournament): DocumentData {
  return {
    ...fields,
    regOpensAt: Timestamp.fromMillis(fields.regOpensAt),
    regClosesAt: Timestamp.fromMillis(fields.regClosesAt),
  };
}

/** Moves the bouts with a postponed tournament. Refuses to drop a ring or a day that has bouts. */
function rescheduleBouts(bouts: Bout[], stored: Tournament, fields: TournamentFields): Bout[] {
  const startShift = countDaysBetween(stored.startDate, fields.startDate);
  const isPostponed = startShift === countDaysBetween(stored.endDate, fields.endDate);
  const shiftedBouts = bouts.map((bout) => ({
    ...bout,
    date: addCalendarDays(bout.date, startShift),
  }));
  const fittingBouts = (isPostponed ? [shiftedBouts] : [bouts, shiftedBouts]).find((candidates) =>
    candidates.every((bout) => hasRingDay(fields, bout)),
  );
  if (!fittingBouts) throw new AppError('tournaments.errors.ringOrDateInUse');
  return fittingBouts;
}

export async function saveTournament(
  context: BackendContext,
  { tournamentId, expectedRevision, fields }: OperatorInput<'saveTournament'>,
): Promise<void> {
  const reference = context.firestore.doc(`tournaments/${tournamentId}`);
  await context.firestore.runTransaction(async (transaction) => {
    const stored = parseSnapshot(await transaction.get(reference), tournamentSchema);
    if (!stored) {
      const created: Tournament = { ...fields, id: tournamentId, status: 'scheduled', revision: 0 };
      transaction.set(reference, serializeTournament(created));
      return;
    }
    const edited = { ...stored, ...fields };
    if (isDeepStrictEqual(edited, stored)) return;
    if (stored.revision !== expectedRevision) throw new AppError('tournaments.errors.conflict');
    const collection = getBoutCollection(context, tournamentId);
    const bouts = await readBouts(transaction, collection);
    writeBoutChanges(transaction, collection, bouts, rescheduleBouts(bouts, stored, fields));
    transaction.set(reference, serializeTournament({ ...edited, revision: stored.revision + 1 }));
  });
}

export async function setCancelled(
  { firestore }: BackendContext,
  { tournamentId, isCancelled }: OperatorInput<'setCancelled'>,
): Promise<void> {
  const reference = firestore.doc(`tournaments/${tournamentId}`);
  if (!(await reference.get()).exists) throw new AppError('common.errors.notFound');
  await reference.update({ status: isCancelled ? 'cancelled' : 'scheduled' });
}
