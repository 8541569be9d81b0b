import type { Profile } from '@onetwo/domain/account/profile';
import type { RemoveFollowerInput } from '@onetwo/domain/profile/follow';
import type { BackendContext } from '../common/context';

/** Deletes a follow of the caller. The document is the follower's, so only the server may. */
export async function removeFollower(
  { firestore }: BackendContext,
  { followerId }: RemoveFollowerInput,
  caller: Profile,
): Promise<void> {
  await firestore.doc(`users/${followerId}/following/${caller.id}`).delete();
}
