import { mergeGyms } from '@onetwo/domain/gyms/directory';
import { gymSchema, type Gym } from '@onetwo/domain/gyms/gym';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import {
  fetchDocument,
  fetchSnapshots,
  parseSnapshots,
  watchDocument,
  type Subscribe,
} from '../common/documents';

export interface GymDirectory {
  /** In Korean name order. */
  gyms: Gym[];
  /** The newest `updatedAt`, unrounded: a rounded cursor would read the same gyms again. */
  cursor: { seconds: number; nanoseconds: number };
}

const EMPTY_DIRECTORY: GymDirectory = { gyms: [], cursor: { seconds: 0, nanoseconds: 0 } };

/** One request for thousands of gyms would exceed the request timeout on a slow connection. */
export const DIRECTORY_PAGE_SIZE = 500;

async function fetchChangedGyms(
  firestore: Firestore,
  cursor: Timestamp,
): Promise<DocumentSnapshot[]> {
  const changedGyms = query(
    collection(firestore, 'gyms'),
    where('updatedAt', '>', cursor),
    orderBy('updatedAt'),
  );
  const snapshots: DocumentSnapshot[] = [];
  for (;;) {
    const start = snapshots.length > 0 ? [startAfter(snapshots.at(-1))] : [];
    const page = await fetchSnapshots(query(changedGyms, ...start, limit(DIRECTORY_PAGE_SIZE)));
    snapshots.push(...page);
    if (page.length < DIRECTORY_PAGE_SIZE) return snapshots;
  }
}

/** Reads only the gyms that changed since `directory` was synced. */
export async function syncGymDirectory(
  { firestore }: FirebaseClients,
  directory: GymDirectory = EMPTY_DIRECTORY,
): Promise<GymDirectory> {
  const cursor = new Timestamp(directory.cursor.seconds, directory.cursor.nanoseconds);
  const snapshots = await fetchChangedGyms(firestore, cursor);
  const updatedAt: Timestamp | undefined = snapshots.at(-1)?.get('updatedAt');
  if (!updatedAt) return directory;
  return {
    gyms: mergeGyms(directory.gyms, parseSnapshots(snapshots, gymSchema)),
    cursor: { seconds: updatedAt.seconds, nanoseconds: updatedAt.nanoseconds },
  };
}

export function fetchGym({ firestore }: FirebaseClients, gymId: string): Promise<Gym | null> {
  return fetchDocument(doc(firestore, 'gyms', gymId), gymSchema);
}

export function watchGym({ firestore }: FirebaseClients, gymId: string): Subscribe<Gym | null> {
  return watchDocument(doc(firestore, 'gyms', gymId), gymSchema);
}
