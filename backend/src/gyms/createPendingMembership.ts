import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { getMembershipReference } from './references';

/** Adds a request to join `gymId` to the sign-up transaction. The caller checks that it exists. */
export function createPendingMembership(
  context: BackendContext,
  transaction: Transaction,
  gymId: string,
  userId: string,
): void {
  transaction.set(getMembershipReference(context, gymId, userId), {
    userId,
    gymId,
    status: 'pending',
    createdAt: FieldValue.serverTimestamp(),
    decidedAt: null,
  });
}
