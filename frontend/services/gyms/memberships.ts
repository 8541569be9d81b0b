import type { GymUserInput } from '@onetwo/domain/gyms/gym';
import {
  membershipApplicationSchema,
  membershipSchema,
  type Membership,
  type MembershipApplication,
} from '@onetwo/domain/gyms/membership';
import {
  collection,
  collectionGroup,
  doc,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type DocumentReference,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocument, watchDocument, watchDocuments, type Subscribe } from '../common/documents';
import { sendRequest } from '../common/request';

function getMembershipReference(
  { firestore }: FirebaseClients,
  { gymId, userId }: GymUserInput,
): DocumentReference {
  return doc(firestore, 'gyms', gymId, 'memberships', userId);
}

function getApplicationReference(clients: FirebaseClients, ids: GymUserInput): DocumentReference {
  return doc(getMembershipReference(clients, ids), 'private', 'application');
}

/** Asks to join, or replaces the application of a request that is still pending. */
export function requestMembership(
  clients: FirebaseClients,
  { gymId, userId }: GymUserInput,
  application: MembershipApplication,
): Promise<void> {
  const reference = getMembershipReference(clients, { gymId, userId });
  return sendRequest(() =>
    runTransaction(clients.firestore, async (transaction) => {
      if (!(await transaction.get(reference)).exists()) {
        const createdAt = serverTimestamp();
        transaction.set(reference, {
          gymId,
          userId,
          status: 'pending',
          createdAt,
          decidedAt: null,
        });
      }
      transaction.set(getApplicationReference(clients, { gymId, userId }), application);
    }),
  );
}

export function fetchMembershipApplication(
  clients: FirebaseClients,
  ids: GymUserInput,
): Promise<MembershipApplication | null> {
  return fetchDocument(getApplicationReference(clients, ids), membershipApplicationSchema);
}

export function watchMembership(
  clients: FirebaseClients,
  ids: GymUserInput,
): Subscribe<Membership | null> {
  return watchDocument(getMembershipReference(clients, ids), membershipSchema);
}

/** Oldest first. */
export function watchMemberships(
  { firestore }: FirebaseClients,
  gymId: string,
  status: Membership['status'],
  maxCount: number,
): Subscribe<Membership[]> {
  const memberships = query(
    collection(firestore, 'gyms', gymId, 'memberships'),
    where('status', '==', status),
    orderBy('createdAt'),
    limit(maxCount),
  );
  return watchDocuments(memberships, membershipSchema);
}

export function watchOwnPendingMemberships(
  { firestore }: FirebaseClients,
  uid: string,
): Subscribe<Membership[]> {
  const memberships = query(
    collectionGroup(firestore, 'memberships'),
    where('userId', '==', uid),
    where('status', '==', 'pending'),
  );
  return watchDocuments(memberships, membershipSchema);
}
