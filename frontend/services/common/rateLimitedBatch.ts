import type { RateLimitedAction } from '@onetwo/domain/common/rateLimit';
import {
  doc,
  serverTimestamp,
  writeBatch,
  type Firestore,
  type WriteBatch,
} from 'firebase/firestore';

/** Starts a batch that records the time of `action`, as the rules require of that write. */
export function createRateLimitedBatch(
  firestore: Firestore,
  uid: string,
  action: RateLimitedAction,
): WriteBatch {
  const reference = doc(firestore, 'users', uid, 'rateLimits', action);
  return writeBatch(firestore).set(reference, { writtenAt: serverTimestamp() });
}
