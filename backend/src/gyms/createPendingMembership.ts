import type { GymUserInput } from '@onetwo/domain/gyms/gym';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { getApplicationReference, getMembershipReference } from './references';

/** Adds a request to join `gymId` to the sign-up transaction. The caller checks that it exists. */
export function createPendingMembership(
  context: BackendContext,
  transaction: Transaction,
  { gymId, userId }: GymUserInput,
  realName: string,
): void {
  const reference = getMembershipReference(context, gymId, userId);
  transaction.set(reference, {
    userId,
    gymId,
    status: 'pending',
    createdAt: FieldValue.serverTimestamp(),
    decidedAt: null,
  });
  if (realName !== '') transaction.set(getApplicationReference(reference), { realName, note: '' });
}
