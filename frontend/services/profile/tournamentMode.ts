import {
  getTournamentModeExpiry,
  tournamentModeSchema,
  type TournamentMode,
} from '@onetwo/domain/profile/tournamentMode';
import { deleteDoc, doc, setDoc, Timestamp, type DocumentReference } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocument } from '../common/documents';
import { sendRequest } from '../common/request';

function getModeReference({ firestore }: FirebaseClients, uid: string): DocumentReference {
  return doc(firestore, 'users', uid, 'private', 'tournamentMode');
}

export function fetchTournamentMode(
  clients: FirebaseClients,
  uid: string,
): Promise<TournamentMode | null> {
  return fetchDocument(getModeReference(clients, uid), tournamentModeSchema);
}

/** Hides the member's videos through `endDate` in Seoul. Null turns the mode off. */
export async function saveTournamentMode(
  clients: FirebaseClients,
  uid: string,
  endDate: string | null,
): Promise<TournamentMode | null> {
  const reference = getModeReference(clients, uid);
  if (endDate === null) {
    await sendRequest(() => deleteDoc(reference));
    return null;
  }
  const expiresAt = getTournamentModeExpiry(endDate);
  await sendRequest(() => setDoc(reference, { expiresAt: Timestamp.fromMillis(expiresAt) }));
  return { expiresAt };
}
