import { AppError } from '@onetwo/domain/common/errors';
import type * as z from 'zod';
import type { SqlDatabase, SqlValue } from '../../lib/ports';

// Every write here is one statement, so it is atomic without a transaction.

export type SyncedTable = 'entries' | 'routines';
export type SyncStatus = 'synced' | 'pending' | 'failed';
export type WithSyncStatus<T> = T & { syncStatus: SyncStatus };

/** A local change that the server has not acknowledged. `content` is null for a deletion. */
export interface PendingChange {
  id: string;
  content: string | null;
  revision: number;
}

/** A document as the server holds it. `content` is null for a tombstone. */
export interface ServerRecord {
  id: string;
  content: object | null;
}

/** Lists the live records that match `clauses`, which continue a WHERE clause. */
export async function selectRecords<T>(
  database: SqlDatabase,
  table: SyncedTable,
  schema: z.ZodType<T>,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<WithSyncStatus<T>[]> {
  const rows = await database.getAllAsync<{ content: string; sync_status: SyncStatus }>(
    `SELECT content, sync_status FROM ${table} WHERE content IS NOT NULL ${clauses}`,
    parameters,
  );
  return rows.flatMap((row) => {
    const result = schema.safeParse(JSON.parse(row.content));
    return result.success ? [{ ...result.data, syncStatus: row.sync_status }] : [];
  });
}

export async function saveRecord(
  database: SqlDatabase,
  table: SyncedTable,
  record: { id: string },
): Promise<void> {
  const { changes } = await database.runAsync(
    `INSERT INTO ${table} (id, content, sync_status) VALUES (?, ?, 'pending')
     ON CONFLICT (id) DO UPDATE
     SET content = excluded.content, sync_status = 'pending', revision = revision + 1
     WHERE content IS NOT NULL`,
    [record.id, JSON.stringify(record)],
  );
  if (changes === 0) throw new AppError('training.errors.deletedElsewhere');
}

/** A record that never left the device needs no tombstone on the server. */
export async function deleteRecord(
  database: SqlDatabase,
  table: SyncedTable,
  id: string,
): Promise<void> {
  await database.runAsync(
    `UPDATE ${table}
     SET content = NULL, sync_status = iif(was_sent, 'pending', 'synced'), revision = revision + 1
     WHERE id = ? AND content IS NOT NULL`,
    [id],
  );
}

export async function requeueFailedRecords(
  database: SqlDatabase,
  table: SyncedTable,
): Promise<void> {
  await database.runAsync(
    `UPDATE ${table} SET sync_status = 'pending' WHERE sync_status = 'failed'`,
    [],
  );
}

export async function countUnsyncedRecords(
  database: SqlDatabase,
  table: SyncedTable,
): Promise<Record<'pending' | 'failed', number>> {
  const rows = await database.getAllAsync<{ sync_status: SyncStatus; record_count: number }>(
    `SELECT sync_status, count(*) AS record_count FROM ${table}
     WHERE sync_status != 'synced' GROUP BY sync_status`,
    [],
  );
  const counts = Object.fromEntries(rows.map((row) => [row.sync_status, row.record_count]));
  return { pending: 0, failed: 0, ...counts };
}

export function listPendingChanges(
  database: SqlDatabase,
  table: SyncedTable,
): Promise<PendingChange[]> {
  return database.getAllAsync<PendingChange>(
    `SELECT id, content, revision FROM ${table} WHERE sync_status = 'pending' ORDER BY created_at`,
    [],
  );
}

/** Records that the server may receive `change`. Returns false if a later change replaced it. */
export async function markChangeSent(
  database: SqlDatabase,
  table: SyncedTable,
  { id, revision }: PendingChange,
): Promise<boolean> {
  const { changes } = await database.runAsync(
    `UPDATE ${table} SET was_sent = 1 WHERE id = ? AND revision = ?`,
    [id, revision],
  );
  return changes > 0;
}

/** Does nothing if a later change replaced `change`. */
export async function resolveChange(
  database: SqlDatabase,
  table: SyncedTable,
  { id, revision }: PendingChange,
  status: 'synced' | 'failed',
): Promise<void> {
  await database.runAsync(`UPDATE ${table} SET sync_status = ? WHERE id = ? AND revision = ?`, [
    status,
    id,
    revision,
  ]);
}

/** A server edit leaves an unsynced local change in place; a tombstone replaces it. */
export async function applyServerRecords(
  database: SqlDatabase,
  table: SyncedTable,
  records: ServerRecord[],
): Promise<void> {
  // `WHERE true` keeps SQLite from reading ON CONFLICT as the condition of a join.
  await database.runAsync(
    `INSERT INTO ${table} (id, content, sync_status, was_sent)
     SELECT value ->> 'id', value ->> 'content', 'synced', 1 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
     SET content = excluded.content, sync_status = 'synced', revision = revision + 1, was_sent = 1
     WHERE excluded.content IS NULL OR sync_status = 'synced'`,
    [JSON.stringify(records)],
  );
}
