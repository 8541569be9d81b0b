import { AppError } from '@onetwo/domain/common/errors';
import type { Services } from '../../lib/ports';
import { sendRequest } from '../common/request';
import { createTaskQueue } from '../common/taskQueue';
import { syncBadges } from './badges';
import { getStoredCursor, pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { requeueFailedRecords } from './records';
import { assertSignedIn, listSyncedCollections } from './syncedCollections';

const runInOrder = createTaskQueue();

/**
 * Uploads the account's pending entries and routines, downloads what changed elsewhere, and
 * awards badges. Calls `onChange` after each change to SQLite. Runs never overlap, and one that
 * stops at any point leaves a state from which the next completes.
 */
export function syncTraining(services: Services, uid: string, onChange: () => void): Promise<void> {
  return runInOrder(services, async () => {
    await sendRequest(() => services.auth.authStateReady());
    let isComplete = true;
    for (const collection of listSyncedCollections(services, uid)) {
      assertSignedIn(services, uid);
      if (!(await pushChanges(services, uid, collection, onChange))) isComplete = false;
      await pullChanges(services, uid, collection, onChange);
    }
    await syncBadges(services, uid, onChange);
    if (!isComplete) throw new AppError('common.errors.network');
  });
}

export async function requeueFailedChanges({ databases }: Services, uid: string): Promise<void> {
  const database = await databases.open(uid);
  await requeueFailedRecords(database, 'entries');
  await requeueFailedRecords(database, 'routines');
}

/** Makes the next sync download every record. It waits for a running sync, which moves the cursors. */
export function resetPullCursors(services: Services, uid: string): Promise<void> {
  return runInOrder(services, async () => {
    for (const { table } of listSyncedCollections(services, uid)) {
      await getStoredCursor(table).delete(services.databases, uid);
    }
  });
}
