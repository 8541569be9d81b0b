import { HOUR_MS } from '@onetwo/domain/common/durations';
import {
  listRegistrationAlerts,
  type RegistrationAlert,
} from '@onetwo/domain/tournaments/registration';
import {
  favoriteTournamentSchema,
  getTournamentPath,
  tournamentSchema,
} from '@onetwo/domain/tournaments/tournament';
import { Timestamp } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { fetchDocuments, parseSnapshot } from '../common/documents';
import { createNotification } from '../notifications/createNotification';

/** Several runs long, so that a failed run loses nothing. A repeat writes no second record. */
const LOOKBACK_MS = HOUR_MS;

async function recordAlert(
  context: BackendContext,
  { type, tournament, fireAt }: RegistrationAlert,
): Promise<void> {
  const { docs } = await context.firestore
    .collectionGroup('favoriteTournaments')
    .where('tournamentId', '==', tournament.id)
    .get();
  await Promise.all(
    docs.map(async (snapshot) => {
      const favorite = parseSnapshot(snapshot, favoriteTournamentSchema);
      const recipientId = snapshot.ref.parent.parent?.id;
      if (!favorite || !recipientId || favorite.createdAt > fireAt) return;
      await createNotification(context, {
        recipientId,
        cause: `${type}:${tournament.id}:${fireAt}`,
        type,
        actorId: null,
        path: getTournamentPath(tournament.id),
        subject: tournament.name,
      });
    }),
  );
}

/** Writes the in-app record of each registration alert that phones have just shown locally. */
export async function recordRegistrationAlerts(
  context: BackendContext,
  now: number,
): Promise<void> {
  const query = context.firestore
    .collection('tournaments')
    .where('regClosesAt', '>', Timestamp.fromMillis(now));
  const dueAlerts = (await fetchDocuments(query, tournamentSchema))
    .flatMap(listRegistrationAlerts)
    .filter(({ fireAt }) => fireAt <= now && fireAt > now - LOOKBACK_MS);
  for (const alert of dueAlerts) await recordAlert(context, alert);
}
