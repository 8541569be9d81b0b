import { trainingEntrySchema, type TrainingEntry } from '@onetwo/domain/training/entry';
import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocuments, fetchSnapshots, parseSnapshots } from '../common/documents';
import { hasFeedbackFromCoach } from './feedback';

const PAGE_SIZE = 10;

export interface SharedEntryPage {
  entries: TrainingEntry[];
  /** Null on the last page. */
  cursor: DocumentSnapshot | null;
}

export interface MemberActivity {
  lastSharedDate: string;
  isAwaitingFeedback: boolean;
}

function createSharedEntryQuery({ firestore }: FirebaseClients, userId: string): Query {
  return query(
    collection(firestore, 'trainingEntries'),
    where('userId', '==', userId),
    where('visibility', 'in', ['coaches', 'followers']),
    orderBy('date', 'desc'),
    orderBy('createdAt', 'desc'),
  );
}

export async function fetchSharedEntryPage(
  clients: FirebaseClients,
  userId: string,
  cursor: DocumentSnapshot | null,
): Promise<SharedEntryPage> {
  const firstPage = query(createSharedEntryQuery(clients, userId), limit(PAGE_SIZE));
  const snapshots = await fetchSnapshots(cursor ? query(firstPage, startAfter(cursor)) : firstPage);
  return {
    entries: parseSnapshots(snapshots, trainingEntrySchema),
    cursor: snapshots[PAGE_SIZE - 1] ?? null,
  };
}

/** Describes the member's latest shared entry. Resolves with null if they have shared none. */
export async function fetchMemberActivity(
  clients: FirebaseClients,
  userId: string,
  coachId: string,
): Promise<MemberActivity | null> {
  const latestEntry = query(createSharedEntryQuery(clients, userId), limit(1));
  const [entry] = await fetchDocuments(latestEntry, trainingEntrySchema);
  if (!entry) return null;
  const hasFeedback = await hasFeedbackFromCoach(clients, entry.id, coachId);
  return { lastSharedDate: entry.date, isAwaitingFeedback: !hasFeedback };
}
