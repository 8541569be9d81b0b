import { TRAINING_TABLES } from './trainingTables';

/** `MIGRATIONS[n]` takes a database from version n to n + 1. Append; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE query_cache (key TEXT PRIMARY KEY, value TEXT NOT NULL, stored_at INTEGER NOT NULL);
   ${TRAINING_TABLES}`,
];
