import type { BackendContext } from '../common/context';
import type { DocumentChange } from '../common/triggers';

/** Removes the follows between two members, in both directions, when one blocks the other. */
export async function removeBlockedFollows(
  { firestore }: BackendContext,
  { params, after }: DocumentChange<{ uid: string; blockedId: string }>,
): Promise<void> {
  if (!after.exists) return;
  const follows = await firestore.getAll(
    firestore.doc(`users/${params.uid}/following/${params.blockedId}`),
    firestore.doc(`users/${params.blockedId}/following/${params.uid}`),
  );
  // A late delivery must spare a follow that was made after the block had been lifted.
  const blockedAt = after.get('createdAt').toMillis();
  const isStillBlocked = (await after.ref.get()).exists;
  await Promise.all(
    follows
      .filter(
        (follow) =>
          follow.exists && (isStillBlocked || follow.get('createdAt').toMillis() <= blockedAt),
      )
      .map((follow) => follow.ref.delete()),
  );
}
