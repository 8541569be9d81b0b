import { membershipSchema } from '@onetwo/domain/gyms/membership';
import type { Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { fetchDocuments } from '../common/documents';
import { removeCoach } from './coaches';
import { deleteMembership } from './memberships';

async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

/**
 * Deletes a user's memberships, coach positions, requests and the feedback that they wrote. It
 * needs no profile and can be repeated, so an interrupted account deletion can resume.
 */
export async function removeUserFromGyms(context: BackendContext, userId: string): Promise<void> {
  const { firestore } = context;
  const memberships = firestore.collectionGroup('memberships').where('userId', '==', userId);
  for (const membership of await fetchDocuments(memberships, membershipSchema)) {
    await deleteMembership(context, membership, ['pending', 'verified', 'rejected']);
  }

  const coachedGyms = firestore.collection('gyms').where('coachIds', 'array-contains', userId);
  for (const { id } of (await coachedGyms.select().get()).docs) {
    await removeCoach(context, { gymId: id, userId });
  }

  await Promise.all([
    deleteDocuments(firestore.collection('gymRequests').where('userId', '==', userId)),
    deleteDocuments(firestore.collection('coachApplications').where('userId', '==', userId)),
    deleteDocuments(firestore.collectionGroup('feedback').where('coachId', '==', userId)),
  ]);
}
