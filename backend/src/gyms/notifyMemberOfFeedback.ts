import { feedbackSchema } from '@onetwo/domain/gyms/feedback';
import { trainingEntrySchema } from '@onetwo/domain/training/entry';
import type { BackendContext } from '../common/context';
import { fetchDocument } from '../common/documents';
import type { DocumentChange } from '../common/triggers';
import { createNotification } from '../notifications/createNotification';

export async function notifyMemberOfFeedback(
  context: BackendContext,
  { params: { entryId }, after }: DocumentChange<{ entryId: string }>,
): Promise<void> {
  if (!after.exists) return;
  // Either may have been deleted since the event was sent.
  const [feedback, entry] = await Promise.all([
    fetchDocument(after.ref, feedbackSchema),
    fetchDocument(context.firestore.doc(`trainingEntries/${entryId}`), trainingEntrySchema),
  ]);
  if (!feedback || !entry) return;
  await createNotification(context, {
    recipientId: entry.userId,
    cause: `feedback:${entryId}:${feedback.id}`,
    type: 'feedback',
    actorId: feedback.coachId,
    path: `/entries/${entryId}`,
    subject: '',
  });
}
