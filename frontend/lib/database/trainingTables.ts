/**
 * The columns of a table that is synchronized with a Firestore collection.
 * - `content` is the record as JSON, or NULL once it is deleted.
 * - `revision` counts local changes, so that an acknowledgement never marks a later one as synced.
 * - `was_sent` is 1 if the server may hold the record.
 */
const SYNCED_COLUMNS = `
  id TEXT PRIMARY KEY,
  content TEXT,
  sync_status TEXT NOT NULL CHECK (sync_status IN ('synced', 'pending', 'failed')),
  revision INTEGER NOT NULL DEFAULT 0,
  was_sent INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER AS (content ->> 'createdAt') STORED`;

export const TRAINING_TABLES = `
  CREATE TABLE entries (${SYNCED_COLUMNS}, date TEXT AS (content ->> 'date') STORED);
  CREATE INDEX entries_by_date ON entries (date, created_at, id);
  CREATE INDEX unsynced_entries ON entries (sync_status) WHERE sync_status != 'synced';
  CREATE TABLE routines (${SYNCED_COLUMNS});
  CREATE TABLE entry_drafts (id TEXT PRIMARY KEY, content TEXT NOT NULL);
  CREATE TABLE entry_photo_files (file_name TEXT PRIMARY KEY)`;
