import {
  localEntrySchema,
  trainingEntrySchema,
  type LocalEntry,
  type TrainingEntry,
} from '@onetwo/domain/training/entry';
import { doc } from 'firebase/firestore';
import type { FirebaseClients, Services, SqlValue } from '../../lib/ports';
import { fetchReadableDocument } from '../common/documents';
import { selectRecords, type WithSyncStatus } from './records';

export const ENTRY_PAGE_SIZE = 20;
const NEWEST_FIRST = 'ORDER BY date DESC, created_at DESC, id DESC';
const IS_EARLIER = '(date, created_at, entries.id) < (?, ?, ?)';
/** Suggestions come from this many recent entries. */
const SUGGESTION_ENTRY_COUNT = 200;

export type OwnEntry = WithSyncStatus<LocalEntry>;
/** An entry's position in the log. */
export type EntryCursor = Pick<LocalEntry, 'date' | 'createdAt' | 'id'>;

async function selectEntries(
  { databases }: Services,
  uid: string,
  clauses: string,
  parameters?: SqlValue[],
): Promise<OwnEntry[]> {
  return selectRecords(await databases.open(uid), 'entries', localEntrySchema, clauses, parameters);
}

/** Lists every entry on this device, unsynced ones too, newest first. */
export function listLocalEntries(services: Services, uid: string): Promise<OwnEntry[]> {
  return selectEntries(services, uid, NEWEST_FIRST);
}

export function listEntryPage(
  services: Services,
  uid: string,
  cursor: EntryCursor | null,
): Promise<OwnEntry[]> {
  const order = `${NEWEST_FIRST} LIMIT ${ENTRY_PAGE_SIZE}`;
  if (cursor === null) return selectEntries(services, uid, order);
  const { date, createdAt, id } = cursor;
  return selectEntries(services, uid, `AND ${IS_EARLIER} ${order}`, [date, createdAt, id]);
}

export function listDayEntries(services: Services, uid: string, date: string): Promise<OwnEntry[]> {
  return selectEntries(services, uid, `AND date = ? ${NEWEST_FIRST}`, [date]);
}

export async function readEntry(
  services: Services,
  uid: string,
  entryId: string,
): Promise<OwnEntry | null> {
  const [entry] = await selectEntries(services, uid, 'AND id = ?', [entryId]);
  return entry ?? null;
}

/** Returns the rounds of `exercise` in the newest entry before `cursor` that has it, or null. */
export async function findPreviousRounds(
  { databases }: Services,
  uid: string,
  { date, createdAt, id }: EntryCursor,
  exercise: string,
): Promise<number | null> {
  const database = await databases.open(uid);
  const [row] = await database.getAllAsync<{ rounds: number }>(
    `SELECT value ->> 'rounds' AS rounds FROM entries, json_each(content, '$.rows')
     WHERE ${IS_EARLIER} AND entries.id != ? AND value ->> 'exercise' = ?
     ORDER BY date DESC, created_at DESC, entries.id DESC LIMIT 1`,
    [date, createdAt, id, id, exercise],
  );
  return row?.rounds ?? null;
}

/** Lists the exercises of the member's recent entries and routines, most used first. */
export async function listUsedExercises({ databases }: Services, uid: string): Promise<string[]> {
  const database = await databases.open(uid);
  const rows = await database.getAllAsync<{ exercise: string }>(
    `WITH lists (list) AS (
       SELECT content -> 'rows' FROM (SELECT content FROM entries ${NEWEST_FIRST} LIMIT ?)
       UNION ALL SELECT content -> 'items' FROM routines)
     SELECT value ->> 'exercise' AS exercise FROM lists, json_each(list)
     GROUP BY exercise ORDER BY count(*) DESC, exercise`,
    [SUGGESTION_ENTRY_COUNT],
  );
  return rows.map(({ exercise }) => exercise);
}

/** Reads an entry from the server. Null if it is missing, deleted or not shared with the reader. */
export function fetchEntry(
  { firestore }: FirebaseClients,
  entryId: string,
): Promise<TrainingEntry | null> {
  return fetchReadableDocument(doc(firestore, 'trainingEntries', entryId), trainingEntrySchema);
}
