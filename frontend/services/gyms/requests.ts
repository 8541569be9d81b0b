import {
  coachApplicationSchema,
  gymRequestSchema,
  type CoachApplication,
  type GymRequest,
  type GymRequestContent,
} from '@onetwo/domain/gyms/requests';
import { collection, doc, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { createDocumentOnce } from '../common/createDocumentOnce';
import { countDocuments, fetchDocument, watchDocuments, type Subscribe } from '../common/documents';
import { requireStoredContent } from '../common/requireStoredContent';

const OWN_REQUEST_MAX_COUNT = 20;
const QUEUE_MAX_COUNT = 100;
const UNDECIDED_FIELDS = { status: 'pending', rejectionReason: '' };

export interface GymQueueCounts {
  gymRequestCount: number;
  coachApplicationCount: number;
}

export async function submitGymRequest(
  { firestore }: FirebaseClients,
  requestId: string,
  { userId, ...content }: GymRequestContent & Pick<GymRequest, 'userId'>,
): Promise<void> {
  const reference = doc(firestore, 'gymRequests', requestId);
  const isCreated = await createDocumentOnce(reference, {
    ...content,
    userId,
    ...UNDECIDED_FIELDS,
  });
  if (!isCreated) await requireStoredContent(reference, content);
}

export async function submitCoachApplication(
  { firestore }: FirebaseClients,
  applicationId: string,
  application: Pick<CoachApplication, 'userId' | 'gymId' | 'note' | 'proofPhotoKey'>,
): Promise<void> {
  const reference = doc(firestore, 'coachApplications', applicationId);
  const { note, proofPhotoKey } = application;
  const isCreated = await createDocumentOnce(reference, { ...application, ...UNDECIDED_FIELDS });
  if (!isCreated) await requireStoredContent(reference, { note, proofPhotoKey });
}

export function watchOwnGymRequests(
  { firestore }: FirebaseClients,
  uid: string,
): Subscribe<GymRequest[]> {
  const requests = query(
    collection(firestore, 'gymRequests'),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
    limit(OWN_REQUEST_MAX_COUNT),
  );
  return watchDocuments(requests, gymRequestSchema);
}

/** Delivers a list of at most one application: the member's latest for the gym. */
export function watchLatestCoachApplication(
  { firestore }: FirebaseClients,
  gymId: string,
  uid: string,
): Subscribe<CoachApplication[]> {
  const applications = query(
    collection(firestore, 'coachApplications'),
    where('userId', '==', uid),
    where('gymId', '==', gymId),
    orderBy('createdAt', 'desc'),
    limit(1),
  );
  return watchDocuments(applications, coachApplicationSchema);
}

export function fetchGymRequest(
  { firestore }: FirebaseClients,
  requestId: string,
): Promise<GymRequest | null> {
  return fetchDocument(doc(firestore, 'gymRequests', requestId), gymRequestSchema);
}

function createPendingQuery(
  { firestore }: FirebaseClients,
  collectionId: 'gymRequests' | 'coachApplications',
): Query {
  return query(
    collection(firestore, collectionId),
    where('status', '==', 'pending'),
    orderBy('createdAt'),
  );
}

export function watchPendingGymRequests(clients: FirebaseClients): Subscribe<GymRequest[]> {
  const requests = query(createPendingQuery(clients, 'gymRequests'), limit(QUEUE_MAX_COUNT));
  return watchDocuments(requests, gymRequestSchema);
}

export function watchPendingCoachApplications(
  clients: FirebaseClients,
): Subscribe<CoachApplication[]> {
  const applications = createPendingQuery(clients, 'coachApplications');
  return watchDocuments(query(applications, limit(QUEUE_MAX_COUNT)), coachApplicationSchema);
}

export async function fetchGymQueueCounts(clients: FirebaseClients): Promise<GymQueueCounts> {
  const [gymRequestCount, coachApplicationCount] = await Promise.all([
    countDocuments(createPendingQuery(clients, 'gymRequests')),
    countDocuments(createPendingQuery(clients, 'coachApplications')),
  ]);
  return { gymRequestCount, coachApplicationCount };
}
