import {
  FOLLOWING_MAX_COUNT,
  followSchema,
  type Follow,
  type RemoveFollowerInput,
} from '@onetwo/domain/profile/follow';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { fetchDocuments } from '../common/documents';
import { fetchNewestPage, type NewestPage, type PageCursor } from '../common/newestPages';
import { sendRequest } from '../common/request';

/** Returns everyone whom `uid` follows, most recent first. */
export async function fetchFollowingIds(
  { firestore }: FirebaseClients,
  uid: string,
): Promise<string[]> {
  const follows = await fetchDocuments(
    query(
      collection(firestore, 'users', uid, 'following'),
      orderBy('createdAt', 'desc'),
      limit(FOLLOWING_MAX_COUNT),
    ),
    followSchema,
  );
  return follows.map(({ followeeId }) => followeeId);
}

export type FollowDirection = 'followers' | 'following';

/** Returns one page of the follows of or by `userId`, most recent first. */
export function fetchFollowPage(
  { firestore }: FirebaseClients,
  userId: string,
  direction: FollowDirection,
  cursor: PageCursor | null,
): Promise<NewestPage<Follow>> {
  if (direction === 'following') {
    const following = collection(firestore, 'users', userId, 'following');
    return fetchNewestPage(following, followSchema, cursor);
  }
  const followers = query(
    collectionGroup(firestore, 'following'),
    where('followeeId', '==', userId),
  );
  return fetchNewestPage(followers, followSchema, cursor, ({ ref }) => ref.path);
}

export function followMember(
  { firestore }: FirebaseClients,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const reference = doc(firestore, 'users', followerId, 'following', followeeId);
  return sendRequest(() =>
    setDoc(reference, { followerId, followeeId, createdAt: serverTimestamp() }),
  );
}

export function unfollowMember(
  { firestore }: FirebaseClients,
  followerId: string,
  followeeId: string,
): Promise<void> {
  return sendRequest(() => deleteDoc(doc(firestore, 'users', followerId, 'following', followeeId)));
}

export function removeFollower(clients: FirebaseClients, followerId: string): Promise<void> {
  return callFunction(clients, 'profile-removeFollower', {
    followerId,
  } satisfies RemoveFollowerInput);
}
