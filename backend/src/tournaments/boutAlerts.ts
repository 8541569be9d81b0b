import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { MINUTE_MS } from '@onetwo/domain/common/durations';
import {
  boutSchema,
  isContested,
  listEntrants,
  type Bout,
  type RingDay,
} from '@onetwo/domain/tournaments/bout';
import { APPROACHING_BOUT_COUNT } from '@onetwo/domain/tournaments/ringSchedule';
import {
  getDayStart,
  getTournamentPath,
  getTournamentPhase,
  tournamentSchema,
  type Tournament,
} from '@onetwo/domain/tournaments/tournament';
import type { BackendContext } from '../common/context';
import { fetchDocument, fetchDocuments, parseSnapshot } from '../common/documents';
import type { DocumentChange } from '../common/triggers';
import { createNotification } from '../notifications/createNotification';
import { getBoutCollection } from './boutStore';

/** The day's first boxers have no result to wait for, so they hear this long before the start. */
const OPENING_LEAD_MS = 20 * MINUTE_MS;

function isDayUnderway(tournament: Tournament, date: string, now: number): boolean {
  return date === getSeoulDate(now) && now >= getDayStart(tournament, date) - OPENING_LEAD_MS;
}

/** Returns the members whom an operator linked to the bout, and those who claimed a corner. */
async function fetchBoxerIds({ firestore }: BackendContext, bout: Bout): Promise<string[]> {
  const entrants = listEntrants(bout);
  if (entrants.length === 0) return [];
  const entrantIds = entrants.map(({ id }) => id);
  const claims = await firestore
    .collectionGroup('boutClaims')
    .where('entrantId', 'in', entrantIds)
    .get();
  return [
    ...entrants.flatMap(({ userId }) => userId ?? []),
    ...claims.docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []),
  ];
}

/** Notifies everyone near the front, since two quick results can skip the exact count. */
async function notifyNextBoxers(
  context: BackendContext,
  tournament: Tournament,
  { date, ring }: RingDay,
): Promise<void> {
  const query = getBoutCollection(context, tournament.id)
    .where('date', '==', date)
    .where('ring', '==', ring)
    .where('result', '==', null)
    .orderBy('order')
    .limit(APPROACHING_BOUT_COUNT + 1);
  const notifyBoxers = async (bout: Bout): Promise<void> => {
    for (const recipientId of await fetchBoxerIds(context, bout)) {
      await createNotification(context, {
        recipientId,
        cause: `boutApproaching:${tournament.id}:${bout.id}`,
        type: 'boutApproaching',
        actorId: null,
        path: getTournamentPath(tournament.id),
        subject: tournament.name,
      });
    }
  };
  await Promise.all((await fetchDocuments(query, boutSchema)).map(notifyBoxers));
}

export async function handleBoutChange(
  context: BackendContext,
  { params, before, after }: DocumentChange<{ tournamentId: string }>,
): Promise<void> {
  const now = Date.now();
  const bout = parseSnapshot(after, boutSchema);
  // An import creates hundreds of bouts at once; the schedule covers those and deletions.
  if (!bout || !before.exists || bout.date < getSeoulDate(now)) return;
  const reference = context.firestore.doc(`tournaments/${params.tournamentId}`);
  const tournament = await fetchDocument(reference, tournamentSchema);
  if (tournament?.status !== 'scheduled') return;
  if (isContested(bout) || isDayUnderway(tournament, bout.date, now)) {
    await notifyNextBoxers(context, tournament, bout);
  }
}

/** Covers what no result announces: the day's first bouts, and a claim made at the last moment. */
export async function notifyLiveRings(context: BackendContext, now: number): Promise<void> {
  const date = getSeoulDate(now);
  const query = context.firestore.collection('tournaments').where('endDate', '>=', date);
  const liveTournaments = (await fetchDocuments(query, tournamentSchema)).filter(
    (tournament) =>
      getTournamentPhase(tournament, date) === 'live' && isDayUnderway(tournament, date, now),
  );
  for (const tournament of liveTournaments) {
    await Promise.all(
      tournament.rings.map((ring) => notifyNextBoxers(context, tournament, { date, ring })),
    );
  }
}
