import type { DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';

export function getGymReference({ firestore }: BackendContext, gymId: string): DocumentReference {
  return firestore.doc(`gyms/${gymId}`);
}

export function getMembershipReference(
  context: BackendContext,
  gymId: string,
  userId: string,
): DocumentReference {
  return getGymReference(context, gymId).collection('memberships').doc(userId);
}
