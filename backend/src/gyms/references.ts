import type { DocumentReference, Query } from 'firebase-admin/firestore';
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

export function getApplicationReference(membershipReference: DocumentReference): DocumentReference {
  return membershipReference.collection('private').doc('application');
}

export function getUserReference({ firestore }: BackendContext, userId: string): DocumentReference {
  return firestore.doc(`users/${userId}`);
}

export function createRosterQuery(context: BackendContext, gymId: string): Query {
  return getGymReference(context, gymId)
    .collection('memberships')
    .where('status', '==', 'verified');
}
