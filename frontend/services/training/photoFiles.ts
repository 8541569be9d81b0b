import type { DraftPhoto } from '@onetwo/domain/media/photo';
import type { Services, SqlDatabase } from '../../lib/ports';

/** Records the files of `photos`, so that they can be deleted once nothing refers to them. */
export async function registerPhotoFiles(
  database: SqlDatabase,
  photos: DraftPhoto[],
): Promise<void> {
  const fileNames = photos.flatMap(({ local }) =>
    local ? [local.fileName, local.thumbnailFileName] : [],
  );
  if (fileNames.length === 0) return;
  await database.runAsync(
    'INSERT OR IGNORE INTO entry_photo_files SELECT value FROM json_each(?)',
    [JSON.stringify(fileNames)],
  );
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

/**
 * Call at launch, not after an upload: an open editor or share card may still show the file. A synced
 * entry refers to its files until the next pull replaces them with their keys.
 */
export function deleteUnusedPhotoFiles(services: Services, uid: string): Promise<void> {
  return deletePhotoFiles(
    services,
    uid,
    `NOT EXISTS (SELECT 1 FROM entries WHERE instr(content, file_name))
     AND NOT EXISTS (SELECT 1 FROM entry_drafts WHERE instr(content, file_name))`,
  );
}

/** Call before the account's database is deleted, because that holds the list of files. */
export function deleteAllPhotoFiles(services: Services, uid: string): Promise<void> {
  return deletePhotoFiles(services, uid, 'true');
}
