import type { Services } from '../../lib/ports';

/** Keeps a prepared photo in the document directory until it is uploaded. Returns its name. */
export async function savePhotoFile(
  { databases, fileStore }: Services,
  uid: string,
  temporaryUri: string,
): Promise<string> {
  const fileName = await fileStore.saveFile(temporaryUri);
  const database = await databases.open(uid);
  await database.runAsync('INSERT OR IGNORE INTO entry_photo_files VALUES (?)', [fileName]);
  return fileName;
}

async function deletePhotoFiles(
  { databases, fileStore }: Services,
  uid: string,
  condition: string,
): Promise<void> {
  const database = await databases.open(uid);
  const rows = await database.getAllAsync<{ file_name: string }>(
    `SELECT file_name FROM entry_photo_files WHERE ${condition}`,
    [],
  );
  for (const { file_name: fileName } of rows) {
    await fileStore.deleteFile(fileName);
    await database.runAsync('DELETE FROM entry_photo_files WHERE file_name = ?', [fileName]);
  }
}

/** Call at launch, not after an upload: an open editor or share card may still show the file. */
export function deleteUnusedPhotoFiles(services: Services, uid: string): Promise<void> {
  return deletePhotoFiles(
    services,
    uid,
    `file_name NOT IN (
       SELECT value FROM entries, json_each(content, '$.photoFileNames')
       WHERE sync_status != 'synced'
       UNION SELECT value FROM entry_drafts, json_each(content, '$.photoFileNames'))`,
  );
}

/** Call before the account's database is deleted, because that holds the list of files. */
export function deleteAllPhotoFiles(services: Services, uid: string): Promise<void> {
  return deletePhotoFiles(services, uid, 'true');
}
