import { boutClaimSchema } from '@onetwo/domain/tournaments/bout';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocument } from '../common/documents';
import { sendRequest } from '../common/request';

export async function fetchClaimedEntrantId(
  { firestore }: FirebaseClients,
  uid: string,
  tournamentId: string,
): Promise<string | null> {
  const reference = doc(firestore, 'users', uid, 'boutClaims', tournamentId);
  return (await fetchDocument(reference, boutClaimSchema))?.entrantId ?? null;
}

/** An `entrantId` of null withdraws the claim. */
export function saveClaim(
  { firestore }: FirebaseClients,
  uid: string,
  tournamentId: string,
  entrantId: string | null,
): Promise<void> {
  const reference = doc(firestore, 'users', uid, 'boutClaims', tournamentId);
  return sendRequest(() => (entrantId ? setDoc(reference, { entrantId }) : deleteDoc(reference)));
}
