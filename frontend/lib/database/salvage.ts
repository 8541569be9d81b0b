import type { SqlDatabase, SqlValue } from '../ports';
import { readDatabaseVersion } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { isCorruptionError } from './sqlErrors';

export type Row = Record<string, SqlValue>;

interface SalvagedTable {
  name: string;
  /** Null stands for a row, or a whole table, that cannot be read. */
  rows: (Row | null)[];
}

/** What can be read of a corrupt database. A later release may read it from a salvage file. */
export interface Salvage {
  /** The format of the rows. */
  version: number;
  /** Null if not even the list of tables can be read. */
  tables: SalvagedTable[] | null;
}

export const UNREADABLE_SALVAGE: Salvage = { version: 0, tables: null };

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

/** Reads every readable row of `database`, except the query cache. */
export async function salvageDatabase(database: SqlDatabase): Promise<Salvage> {
  return (await salvageTables(database).catch(ignoreCorruption)) ?? UNREADABLE_SALVAGE;
}
