import { blockSchema, type Block } from '@onetwo/domain/moderation/block';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { watchDocuments, type Subscribe } from '../common/documents';
import { sendRequest } from '../common/request';

/** Watches the blocks that `uid` made and the blocks that name `uid`, as one list. */
export function watchBlocks({ firestore }: FirebaseClients, uid: string): Subscribe<Block[]> {
  const queries = [
    collection(firestore, 'users', uid, 'blocks'),
    query(collectionGroup(firestore, 'blocks'), where('blockedId', '==', uid)),
  ];
  return (onData, onError) => {
    const results = new Map<number, Block[]>();
    const unsubscribers = queries.map((blockQuery, index) =>
      watchDocuments(blockQuery, blockSchema)((blocks) => {
        results.set(index, blocks);
        if (results.size === queries.length) onData([...results.values()].flat());
      }, onError),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

export function blockMember(
  { firestore }: FirebaseClients,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const reference = doc(firestore, 'users', blockerId, 'blocks', blockedId);
  return sendRequest(() =>
    setDoc(reference, { blockerId, blockedId, createdAt: serverTimestamp() }),
  );
}

export function unblockMember(
  { firestore }: FirebaseClients,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  return sendRequest(() => deleteDoc(doc(firestore, 'users', blockerId, 'blocks', blockedId)));
}
