import {
  fightResultInputSchema,
  fightResultSchema,
  type FightResult,
} from '@onetwo/domain/profile/fightResult';
import { collection, deleteDoc, doc, orderBy, query, setDoc } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocuments } from '../common/documents';
import { sendRequest } from '../common/request';

/** Returns all of the member's results, newest first. */
export function fetchFightResults(
  { firestore }: FirebaseClients,
  userId: string,
): Promise<FightResult[]> {
  return fetchDocuments(
    query(collection(firestore, 'users', userId, 'fightResults'), orderBy('date', 'desc')),
    fightResultSchema,
  );
}

/** Creates or replaces the result `id`, so that a retry adds no second one. */
export async function saveFightResult(
  { firestore }: FirebaseClients,
  uid: string,
  { id, ...input }: FightResult,
): Promise<void> {
  const fields = fightResultInputSchema.parse(input);
  await sendRequest(() => setDoc(doc(firestore, 'users', uid, 'fightResults', id), fields));
}

export function deleteFightResult(
  { firestore }: FirebaseClients,
  uid: string,
  resultId: string,
): Promise<void> {
  return sendRequest(() => deleteDoc(doc(firestore, 'users', uid, 'fightResults', resultId)));
}
