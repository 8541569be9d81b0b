import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { getFirestoreAs, MEMBER_ROLES } from './rules';

export const ACTIVE_ROLES = MEMBER_ROLES.filter((role) => role !== 'suspended');

export function startRateLimitedBatch(uid: string, action: 'post' | 'comment') {
  const firestore = getFirestoreAs(uid);
  return writeBatch(firestore).set(doc(firestore, `users/${uid}/rateLimits/${action}`), {
    writtenAt: serverTimestamp(),
  });
}
