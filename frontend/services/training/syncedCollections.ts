import { AppError } from '@onetwo/domain/common/errors';
import { localEntrySchema, toLocalEntry, trainingEntrySchema } from '@onetwo/domain/training/entry';
import { routineSchema } from '@onetwo/domain/training/routine';
import {
  collection,
  Timestamp,
  where,
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
  type QueryConstraint,
} from 'firebase/firestore';
import type { Services } from '../../lib/ports';
import { parseSnapshot } from '../common/documents';
import { uploadDraftPhotos } from '../media/photos';
import type { SyncedTable } from './records';

/** How one SQLite table maps to one Firestore collection. */
export interface SyncedCollection {
  table: SyncedTable;
  reference: CollectionReference;
  /** Selects the account's documents. */
  constraints: QueryConstraint[];
  tombstone: DocumentData;
  /** Uploads whatever the local record refers to, and returns its document. */
  prepareDocument(content: unknown): Promise<DocumentData>;
  /** Returns null for a malformed document. */
  parseContent(snapshot: DocumentSnapshot): object | null;
}

function createEntryCollection(services: Services, uid: string): SyncedCollection {
  return {
    table: 'entries',
    reference: collection(services.firestore, 'trainingEntries'),
    constraints: [where('userId', '==', uid)],
    tombstone: { userId: uid, deleted: true, visibility: 'private' },
    async prepareDocument(content) {
      const { id, photos, createdAt, ...fields } = localEntrySchema.parse(content);
      const photoKeys = await uploadDraftPhotos(services, photos);
      return { ...fields, userId: uid, photoKeys, createdAt: Timestamp.fromMillis(createdAt) };
    },
    parseContent(snapshot) {
      const entry = parseSnapshot(snapshot, trainingEntrySchema);
      return entry && toLocalEntry(entry);
    },
  };
}

function createRoutineCollection({ firestore }: Services, uid: string): SyncedCollection {
  return {
    table: 'routines',
    reference: collection(firestore, 'users', uid, 'routines'),
    constraints: [],
    tombstone: { deleted: true },
    async prepareDocument(content) {
      const { name, items, createdAt } = routineSchema.parse(content);
      return { name, items, createdAt: Timestamp.fromMillis(createdAt) };
    },
    parseContent: (snapshot) => parseSnapshot(snapshot, routineSchema),
  };
}

export function listSyncedCollections(services: Services, uid: string): SyncedCollection[] {
  return [createEntryCollection(services, uid), createRoutineCollection(services, uid)];
}

/** Throws unless `uid` is signed in: a sync that outlives its account must send nothing more. */
export function assertSignedIn({ auth }: Services, uid: string): void {
  if (auth.currentUser?.uid !== uid) throw new AppError('common.errors.signInRequired');
}
