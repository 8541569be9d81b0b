import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { isConnectionError, isPermissionDenied } from '../../lib/errors';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { fetchSnapshot } from '../common/documents';
import { sendRequest } from '../common/request';
import {
  applyServerRecords,
  listPendingChanges,
  markChangeSent,
  resolveChange,
  type PendingChange,
} from './records';
import { assertSignedIn, type SyncedCollection } from './syncedCollections';

type Outcome = 'synced' | 'failed' | 'deletedOnServer' | 'interrupted';

/** The rules refuse to read a missing entry, so a refusal means that there is no tombstone. */
async function hasTombstone({ reference }: SyncedCollection, id: string): Promise<boolean> {
  try {
    const snapshot = await fetchSnapshot(doc(reference, id));
    return snapshot.get('deleted') === true;
  } catch (error) {
    if (isConnectionError(error)) throw error;
    return false;
  }
}

async function writeChange(
  services: Services,
  uid: string,
  collection: SyncedCollection,
  { id, content }: PendingChange,
): Promise<Outcome> {
  const fields =
    content === null ? collection.tombstone : await collection.prepareDocument(JSON.parse(content));
  assertSignedIn(services, uid);
  try {
    await sendRequest(() =>
      setDoc(doc(collection.reference, id), { ...fields, updatedAt: serverTimestamp() }),
    );
    return 'synced';
  } catch (error) {
    const isRefused = isPermissionDenied(error);
    if (isRefused && (await hasTombstone(collection, id))) return 'deletedOnServer';
    throw error;
  }
}

async function sendChange(
  services: Services,
  uid: string,
  collection: SyncedCollection,
  change: PendingChange,
): Promise<Outcome> {
  try {
    return await writeChange(services, uid, collection, change);
  } catch (error) {
    // A refusal that follows a sign-out is no fault of the record, which stays pending.
    assertSignedIn(services, uid);
    if (isConnectionError(error)) return 'interrupted';
    logError(`Uploading ${collection.table} record ${change.id} failed`, error);
    return 'failed';
  }
}

/**
 * Sends each pending change, so that one failure does not block the rest. Returns false if the
 * connection interrupted any; those stay pending.
 */
export async function pushChanges(
  services: Services,
  uid: string,
  collection: SyncedCollection,
  onChange: () => void,
): Promise<boolean> {
  const database = await services.databases.open(uid);
  const { table } = collection;
  let isComplete = true;
  for (const change of await listPendingChanges(database, table)) {
    assertSignedIn(services, uid);
    if (!(await markChangeSent(database, table, change))) continue;
    const outcome = await sendChange(services, uid, collection, change);
    if (outcome === 'interrupted') {
      isComplete = false;
      continue;
    }
    if (outcome === 'deletedOnServer') {
      await applyServerRecords(database, table, [{ id: change.id, content: null }]);
    } else {
      await resolveChange(database, table, change, outcome);
    }
    onChange();
  }
  return isComplete;
}
