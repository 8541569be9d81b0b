import { favoriteTournamentSchema } from '@onetwo/domain/tournaments/tournament';
import { collection, deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocuments } from '../common/documents';
import { sendRequest } from '../common/request';

export async function fetchFavoriteIds(
  { firestore }: FirebaseClients,
  uid: string,
): Promise<string[]> {
  const reference = collection(firestore, 'users', uid, 'favoriteTournaments');
  const favorites = await fetchDocuments(reference, favoriteTournamentSchema);
  return favorites.map(({ tournamentId }) => tournamentId);
}

export function saveFavorite(
  { firestore }: FirebaseClients,
  uid: string,
  tournamentId: string,
  isFavorite: boolean,
): Promise<void> {
  const reference = doc(firestore, 'users', uid, 'favoriteTournaments', tournamentId);
  return sendRequest(() =>
    isFavorite
      ? setDoc(reference, { tournamentId, createdAt: serverTimestamp() })
      : deleteDoc(reference),
  );
}
