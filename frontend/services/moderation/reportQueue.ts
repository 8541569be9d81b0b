import { profileSchema, type Profile } from '@onetwo/domain/account/profile';
import { postSchema, type Post } from '@onetwo/domain/community/post';
import {
  moderationActionSchema,
  type ActionRequest,
  type ModerationAction,
} from '@onetwo/domain/moderation/moderationAction';
import {
  evidenceSchema,
  reportSchema,
  type Evidence,
  type Report,
} from '@onetwo/domain/moderation/report';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { fetchDocuments, watchDocument, watchDocuments, type Subscribe } from '../common/documents';
import { fetchNewestPage, type NewestPage, type PageCursor } from '../common/newestPages';

/** The queue holds the oldest open reports; newer ones move up as those are resolved. */
const QUEUE_MAX_REPORT_COUNT = 500;

export function watchOpenReports({ firestore }: FirebaseClients): Subscribe<Report[]> {
  return watchDocuments(
    query(
      collection(firestore, 'reports'),
      where('status', '==', 'open'),
      orderBy('createdAt'),
      limit(QUEUE_MAX_REPORT_COUNT),
    ),
    reportSchema,
  );
}

/** A listener, because a Function writes the copy a moment after the report. */
export function watchEvidence(
  { firestore }: FirebaseClients,
  reportId: string,
): Subscribe<Evidence | null> {
  return watchDocument(doc(firestore, 'reports', reportId, 'evidence', 'content'), evidenceSchema);
}

export function watchReportedPost(
  { firestore }: FirebaseClients,
  postId: string,
): Subscribe<Post | null> {
  return watchDocument(doc(firestore, 'posts', postId), postSchema);
}

export function applyAction(clients: FirebaseClients, request: ActionRequest): Promise<void> {
  return callFunction(clients, 'moderation-applyAction', request);
}

export function fetchActionPage(
  { firestore }: FirebaseClients,
  cursor: PageCursor | null,
): Promise<NewestPage<ModerationAction>> {
  return fetchNewestPage(
    collection(firestore, 'moderationActions'),
    moderationActionSchema,
    cursor,
  );
}

export function fetchSuspendedMembers({ firestore }: FirebaseClients): Promise<Profile[]> {
  return fetchDocuments(
    query(collection(firestore, 'users'), where('suspended', '==', true)),
    profileSchema,
  );
}
