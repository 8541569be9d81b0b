import type { BackendContext } from '../common/context';
import type { DocumentChange } from '../common/triggers';

/** An entry's tombstone is final, so a late event cannot delete the feedback of a live entry. */
export async function deleteFeedbackOfDeletedEntry(
  { firestore }: BackendContext,
  { after }: DocumentChange<unknown>,
): Promise<void> {
  if (after.get('deleted') === true)
    await firestore.recursiveDelete(after.ref.collection('feedback'));
}
