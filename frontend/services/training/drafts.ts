import { entryDraftSchema, type LocalEntry } from '@onetwo/domain/training/entry';
import type { Services } from '../../lib/ports';
import { registerPhotoFiles } from './photoFiles';

export interface EntryDraft {
  values: LocalEntry;
  /** Whether it holds changes to a saved entry. */
  isEdit: boolean;
  isFromGuest: boolean;
}

async function selectDrafts({ databases }: Services, uid: string | null): Promise<EntryDraft[]> {
  const database = await databases.open(uid);
  const rows = await database.getAllAsync<{ content: string; is_edit: number }>(
    `SELECT content, id IN (SELECT id FROM entries) AS is_edit FROM entry_drafts
     WHERE json_valid(content) ORDER BY rowid DESC`,
    [],
  );
  return rows.flatMap((row) => {
    const values = entryDraftSchema.safeParse(JSON.parse(row.content)).data;
    return values ? [{ values, isEdit: row.is_edit === 1, isFromGuest: uid === null }] : [];
  });
}

async function deleteDraftRow(
  { databases }: Services,
  uid: string | null,
  entryId: string,
): Promise<void> {
  const database = await databases.open(uid);
  await database.runAsync('DELETE FROM entry_drafts WHERE id = ?', [entryId]);
}

/** Lists the account's drafts, last changed first, then those written here as a guest. */
export async function listEntryDrafts(
  services: Services,
  uid: string | null,
): Promise<EntryDraft[]> {
  const guestDrafts = await selectDrafts(services, null);
  return uid === null ? guestDrafts : [...(await selectDrafts(services, uid)), ...guestDrafts];
}

/** Each entry has its own draft. A guest's draft that a member changes moves to that account. */
export async function saveEntryDraft(
  services: Services,
  uid: string | null,
  values: LocalEntry,
): Promise<void> {
  const database = await services.databases.open(uid);
  await database.runAsync('INSERT OR REPLACE INTO entry_drafts VALUES (?, ?)', [
    values.id,
    JSON.stringify(values),
  ]);
  await registerPhotoFiles(database, values.photos);
  if (uid !== null) await deleteDraftRow(services, null, values.id);
}

export async function deleteEntryDraft(
  services: Services,
  uid: string | null,
  entryId: string,
): Promise<void> {
  const ownerUids = uid === null ? [null] : [uid, null];
  await Promise.all(ownerUids.map((ownerUid) => deleteDraftRow(services, ownerUid, entryId)));
}
