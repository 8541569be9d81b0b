import {
  contactRequestSchema,
  type ContactAnswer,
  type ContactForm,
  type ContactRequest,
} from '@onetwo/domain/moderation/contactRequest';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { createDocumentOnce } from '../common/createDocumentOnce';
import { fetchDocument, watchDocuments, type Subscribe } from '../common/documents';
import { requireStoredContent } from '../common/requireStoredContent';

const LIST_MAX_REQUEST_COUNT = 100;

export function watchOwnContactRequests(
  { firestore }: FirebaseClients,
  uid: string,
): Subscribe<ContactRequest[]> {
  return watchDocuments(
    query(
      collection(firestore, 'contactRequests'),
      where('requesterId', '==', uid),
      orderBy('createdAt', 'desc'),
      limit(LIST_MAX_REQUEST_COUNT),
    ),
    contactRequestSchema,
  );
}

/** Open requests come oldest first; answered ones, most recently answered first. */
export function watchContactQueue(
  { firestore }: FirebaseClients,
  status: ContactRequest['status'],
): Subscribe<ContactRequest[]> {
  return watchDocuments(
    query(
      collection(firestore, 'contactRequests'),
      where('status', '==', status),
      status === 'open' ? orderBy('createdAt') : orderBy('answeredAt', 'desc'),
      limit(LIST_MAX_REQUEST_COUNT),
    ),
    contactRequestSchema,
  );
}

export function fetchContactRequest(
  { firestore }: FirebaseClients,
  requestId: string,
): Promise<ContactRequest | null> {
  return fetchDocument(doc(firestore, 'contactRequests', requestId), contactRequestSchema);
}

export async function submitContactRequest(
  { firestore }: FirebaseClients,
  uid: string,
  requestId: string,
  form: ContactForm,
): Promise<void> {
  const reference = doc(firestore, 'contactRequests', requestId);
  const isCreated = await createDocumentOnce(reference, {
    ...form,
    requesterId: uid,
    status: 'open',
    answerText: null,
    answeredAt: null,
  });
  if (!isCreated) await requireStoredContent(reference, form);
}

export function answerContactRequest(
  clients: FirebaseClients,
  input: ContactAnswer,
): Promise<void> {
  return callFunction(clients, 'moderation-answerContactRequest', input);
}
