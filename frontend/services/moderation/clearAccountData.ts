import type { Services } from '../../lib/ports';
import { deleteAllPhotoFiles } from '../training/photoFiles';

/** Both the deletion request and the session's profile listener clear the device, at once. */
const runningClearances = new Map<string, Promise<void>>();

/** Deletes the files of every `LocalPhoto` in a stored value: post drafts and unsent messages. */
async function deleteDraftPhotoFiles(
  { databases, fileStore }: Services,
  uid: string,
): Promise<void> {
  const database = await databases.open(uid);
  const rows = await database.getAllAsync<{ file_name: string }>(
    `SELECT node.value AS file_name FROM key_values, json_tree(key_values.value) AS node
     WHERE json_valid(key_values.value) AND node.key IN ('fileName', 'thumbnailFileName')
       AND node.type = 'text'`,
    [],
  );
  await Promise.all(rows.map((row) => fileStore.deleteFile(row.file_name)));
}

async function deleteDeviceData(services: Services, uid: string): Promise<void> {
  const { notifier, databases } = services;
  try {
    await deleteAllPhotoFiles(services, uid);
    await deleteDraftPhotoFiles(services, uid);
    await Promise.all((await notifier.listScheduledIds()).map((id) => notifier.cancel(id)));
  } finally {
    await databases.delete(uid);
  }
}

/** Removes everything that the device holds of a deleted account. */
export function clearAccountData(services: Services, uid: string): Promise<void> {
  const clearance =
    runningClearances.get(uid) ??
    deleteDeviceData(services, uid).finally(() => runningClearances.delete(uid));
  runningClearances.set(uid, clearance);
  return clearance;
}
