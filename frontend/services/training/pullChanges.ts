import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type DocumentSnapshot,
} from 'firebase/firestore';
import * as z from 'zod';
import { defineStoredValue, type StoredValue } from '../../lib/database/storedValues';
import type { Services } from '../../lib/ports';
import { fetchSnapshots } from '../common/documents';
import { applyServerRecords, type ServerRecord, type SyncedTable } from './records';
import type { SyncedCollection } from './syncedCollections';

const PULL_PAGE_SIZE = 300;

/** The last document pulled. Its time is the server's, so the device's clock cannot affect it. */
const cursorSchema = z.object({ seconds: z.int(), nanoseconds: z.int(), id: z.string() });
type Cursor = z.infer<typeof cursorSchema>;

export function getStoredCursor(table: SyncedTable): StoredValue<Cursor> {
  return defineStoredValue(`pullCursor:${table}`, cursorSchema);
}

function fetchPage(
  { reference, constraints }: SyncedCollection,
  cursor: Cursor | null,
): Promise<DocumentSnapshot[]> {
  const start = cursor
    ? [startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id)]
    : [];
  const order = [orderBy('updatedAt'), orderBy(documentId())];
  return fetchSnapshots(
    query(reference, ...constraints, ...order, ...start, limit(PULL_PAGE_SIZE)),
  );
}

function parseRecords(collection: SyncedCollection, snapshots: DocumentSnapshot[]): ServerRecord[] {
  return snapshots.flatMap((snapshot): ServerRecord[] => {
    if (snapshot.get('deleted') === true) return [{ id: snapshot.id, content: null }];
    const content = collection.parseContent(snapshot);
    return content ? [{ id: snapshot.id, content }] : [];
  });
}

/** Stores the documents that changed on the server since the last pull. */
export async function pullChanges(
  { databases }: Services,
  uid: string,
  collection: SyncedCollection,
  onChange: () => void,
): Promise<void> {
  const database = await databases.open(uid);
  const storedCursor = getStoredCursor(collection.table);
  for (;;) {
    const snapshots = await fetchPage(collection, await storedCursor.read(databases, uid));
    const lastSnapshot = snapshots.at(-1);
    if (!lastSnapshot) return;
    await applyServerRecords(database, collection.table, parseRecords(collection, snapshots));
    // The cursor moves last, so a page that was interrupted is pulled again.
    const { seconds, nanoseconds }: Timestamp = lastSnapshot.get('updatedAt');
    await storedCursor.write(databases, uid, { seconds, nanoseconds, id: lastSnapshot.id });
    onChange();
    if (snapshots.length < PULL_PAGE_SIZE) return;
  }
}
