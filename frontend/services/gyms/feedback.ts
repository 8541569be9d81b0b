import { feedbackSchema, type Feedback } from '@onetwo/domain/gyms/feedback';
import { collection, deleteDoc, doc, query, where, type Query } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { createDocumentOnce } from '../common/createDocumentOnce';
import { countDocuments, watchDocuments, type Subscribe } from '../common/documents';
import { sendRequest } from '../common/request';

/** The entry's owner reads all of its feedback (`coachId` null), and a coach only their own. */
function createFeedbackQuery(
  { firestore }: FirebaseClients,
  entryId: string,
  coachId: string | null,
): Query {
  const feedback = collection(firestore, 'trainingEntries', entryId, 'feedback');
  return coachId === null ? feedback : query(feedback, where('coachId', '==', coachId));
}

export function watchFeedback(
  clients: FirebaseClients,
  entryId: string,
  coachId: string | null,
): Subscribe<Feedback[]> {
  return watchDocuments(createFeedbackQuery(clients, entryId, coachId), feedbackSchema);
}

export async function hasFeedbackFromCoach(
  clients: FirebaseClients,
  entryId: string,
  coachId: string,
): Promise<boolean> {
  return (await countDocuments(createFeedbackQuery(clients, entryId, coachId))) > 0;
}

export async function createFeedback(
  { firestore }: FirebaseClients,
  entryId: string,
  { id, ...fields }: Omit<Feedback, 'createdAt'>,
): Promise<void> {
  await createDocumentOnce(doc(firestore, 'trainingEntries', entryId, 'feedback', id), fields);
}

export function deleteFeedback(
  { firestore }: FirebaseClients,
  entryId: string,
  feedbackId: string,
): Promise<void> {
  const reference = doc(firestore, 'trainingEntries', entryId, 'feedback', feedbackId);
  return sendRequest(() => deleteDoc(reference));
}
