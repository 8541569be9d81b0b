import { IN_QUERY_MAX_COUNT, splitIntoChunks } from '@onetwo/domain/common/chunks';
import { getLikeTargetId, type LikeTarget } from '@onetwo/domain/community/like';
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchSnapshots } from '../common/documents';
import { sendRequest } from '../common/request';

/** Returns which of `targetIds` the member has liked. Only those cost a read. */
export async function fetchLikedIds(
  { firestore }: FirebaseClients,
  uid: string,
  targetIds: string[],
): Promise<string[]> {
  const likes = collection(firestore, 'users', uid, 'likes');
  const snapshotLists = await Promise.all(
    splitIntoChunks(targetIds, IN_QUERY_MAX_COUNT).map((chunk) =>
      fetchSnapshots(query(likes, where(documentId(), 'in', chunk))),
    ),
  );
  return snapshotLists.flat().map(({ id }) => id);
}

export function saveLike(
  { firestore }: FirebaseClients,
  uid: string,
  target: LikeTarget,
  isLiked: boolean,
): Promise<void> {
  const reference = doc(firestore, 'users', uid, 'likes', getLikeTargetId(target));
  return sendRequest(() =>
    isLiked ? setDoc(reference, { ...target, createdAt: serverTimestamp() }) : deleteDoc(reference),
  );
}
