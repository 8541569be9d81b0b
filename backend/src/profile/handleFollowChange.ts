import { FOLLOWING_MAX_COUNT } from '@onetwo/domain/profile/follow';
import type { BackendContext } from '../common/context';
import { countDocuments } from '../common/documents';
import { reconcileFields } from '../common/reconcileFields';
import type { DocumentChange } from '../common/triggers';
import { createNotification } from '../notifications/createNotification';

/** Rules check the cap against a count that lags, so concurrent follows can exceed it. */
async function removeExcessFollows({ firestore }: BackendContext, uid: string): Promise<void> {
  const follows = firestore.collection(`users/${uid}/following`);
  if ((await countDocuments(follows)) <= FOLLOWING_MAX_COUNT) return;
  const { docs } = await follows.orderBy('createdAt').offset(FOLLOWING_MAX_COUNT).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/** Recounts both members' follows, and notifies the followee of a first follow. */
export async function handleFollowChange(
  context: BackendContext,
  { params, after }: DocumentChange<{ followerId: string; followeeId: string }>,
): Promise<void> {
  const { firestore } = context;
  const { followerId, followeeId } = params;
  if (after.exists) await removeExcessFollows(context, followerId);

  await Promise.all([
    reconcileFields(firestore.doc(`users/${followerId}`), async () => ({
      followingCount: await countDocuments(firestore.collection(`users/${followerId}/following`)),
    })),
    reconcileFields(firestore.doc(`users/${followeeId}`), async () => ({
      followerCount: await countDocuments(
        firestore.collectionGroup('following').where('followeeId', '==', followeeId),
      ),
    })),
  ]);

  const isStillFollowing = after.exists && (await after.ref.get()).exists;
  if (!isStillFollowing) return;
  await createNotification(context, {
    recipientId: followeeId,
    cause: `follow:${followerId}`,
    type: 'follow',
    actorId: followerId,
    path: `/members/${followerId}`,
    subject: '',
  });
}
