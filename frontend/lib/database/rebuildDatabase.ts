import type { SqlDatabase, SqlDriver, SqlValue } from '../ports';
import { migrateDatabase, readDatabaseVersion } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { REBUILD_RECORD_KEY, type RebuildRecord } from './rebuildRecord';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|is not a database/;

type Row = Record<string, SqlValue>;

interface SalvagedTable {
  name: string;
  /** Null stands for a row, or a whole table, that cannot be read. */
  rows: (Row | null)[];
}

interface Salvage {
  version: number;
  tables: SalvagedTable[];
}

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

/** Any other error rejects, so that a temporary I/O failure never costs a row. */
function ignoreCorruption(error: unknown): null {
  if (isCorruptionError(error)) return null;
  throw error;
}

/** A corrupt page fails a whole scan, so the rows are then read singly, as an index lists them. */
async function salvageRows(database: SqlDatabase, table: string): Promise<(Row | null)[]> {
  const selectRows = (sql: string, parameters: SqlValue[] = []): Promise<Row[] | null> =>
    database.getAllAsync<Row>(sql, parameters).catch(ignoreCorruption);

  // table_info omits generated columns, which cannot be inserted.
  const columns = await database.getAllAsync<{ name: string }>(`PRAGMA table_info(${table})`, []);
  const selection = `SELECT ${columns.map(({ name }) => name).join()} FROM ${table}`;
  const allRows = await selectRows(selection);
  if (allRows) return allRows;

  const rowIds = await selectRows(`SELECT rowid FROM ${table}`);
  if (rowIds === null) return [null];
  const rows: (Row | null)[] = [];
  for (const { rowid = null } of rowIds) {
    rows.push((await selectRows(`${selection} WHERE rowid = ?`, [rowid]))?.[0] ?? null);
  }
  return rows;
}

async function salvageTables(database: SqlDatabase): Promise<Salvage> {
  // Without this pragma, SQLite reads nothing from a truncated file.
  await database.execAsync('PRAGMA writable_schema = ON');
  const version = await readDatabaseVersion(database, MIGRATIONS);
  const tableNames = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'query_cache'",
    [],
  );
  const tables: SalvagedTable[] = [];
  for (const { name } of tableNames) tables.push({ name, rows: await salvageRows(database, name) });
  return { version, tables };
}

/** Returns false if the row is refused, as one with overwritten bytes can be. */
function tryInsertRow(database: SqlDatabase, table: string, row: Row): Promise<boolean> {
  const columns = Object.keys(row);
  const sql = `INSERT OR REPLACE INTO ${table} (${columns.join()})
    VALUES (${columns.map(() => '?').join()})`;
  return database.runAsync(sql, Object.values(row)).then(
    () => true,
    () => false,
  );
}

/** Returns whether every row was restored. */
async function restoreTables(database: SqlDatabase, tables: SalvagedTable[]): Promise<boolean> {
  let isComplete = true;
  await database.execAsync('BEGIN');
  for (const { name, rows } of tables) {
    for (const row of rows) {
      if (row === null || !(await tryInsertRow(database, name, row))) isComplete = false;
    }
  }
  await database.execAsync('COMMIT');
  return isComplete;
}

async function storeRebuildRecord(database: SqlDatabase, record: RebuildRecord): Promise<void> {
  // A loss that an earlier rebuild recorded stays until the user has been told.
  await database.runAsync(
    `INSERT OR ${record.hasLostData ? 'REPLACE' : 'IGNORE'} INTO key_values VALUES (?, ?)`,
    [REBUILD_RECORD_KEY, JSON.stringify(record)],
  );
}

/**
 * Replaces the corrupt file `name` with one that holds its readable rows, except the query cache,
 * and a `RebuildRecord`. The file must not be open.
 */
export async function rebuildDatabase(driver: SqlDriver, name: string): Promise<void> {
  const corruptDatabase = await driver.openDatabase(name);
  const salvage = await salvageTables(corruptDatabase)
    .catch(ignoreCorruption)
    .finally(() => corruptDatabase.closeAsync());
  await driver.deleteDatabase(name);

  const database = await driver.openDatabase(name);
  try {
    // The rows have the format of the version that stored them.
    await migrateDatabase(database, MIGRATIONS.slice(0, salvage?.version ?? 0));
    const isComplete = salvage !== null && (await restoreTables(database, salvage.tables));
    await migrateDatabase(database, MIGRATIONS);
    await storeRebuildRecord(database, { hasLostData: !isComplete });
  } finally {
    await database.closeAsync();
  }
}
