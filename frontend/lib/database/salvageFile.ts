import type { SqlDatabase, SqlDriver } from '../ports';
import { deleteDatabaseFile, withDatabaseFile } from './databaseFiles';
import { UNREADABLE_SALVAGE, type Salvage } from './salvage';
import { isCorruptionError } from './sqlErrors';

// A salvage file is a second database. It holds the `Salvage` of the database `name` as JSON.

function getSalvageFileName(name: string): string {
  return `salvage-${name}`;
}

export function deleteSalvageFile(driver: SqlDriver, name: string): Promise<void> {
  return deleteDatabaseFile(driver, getSalvageFileName(name));
}

export async function writeSalvageFile(
  driver: SqlDriver,
  name: string,
  salvage: Salvage,
): Promise<void> {
  await deleteSalvageFile(driver, name);
  // One statement is atomic, so the file holds the whole salvage or no table.
  await withDatabaseFile(driver, getSalvageFileName(name), (database) =>
    database.runAsync('CREATE TABLE salvage AS SELECT ? AS content', [JSON.stringify(salvage)]),
  );
}

async function selectSalvage(database: SqlDatabase): Promise<Salvage | null> {
  const tables = await database.getAllAsync('SELECT name FROM sqlite_schema', []);
  if (tables.length === 0) return null;
  const [row] = await database.getAllAsync<{ content: string }>(
    'SELECT content FROM salvage WHERE json_valid(content)',
    [],
  );
  return row ? (JSON.parse(row.content) as Salvage) : UNREADABLE_SALVAGE;
}

/** Resolves with null if no salvage was written. Reading creates the file if it is missing. */
export function readSalvageFile(driver: SqlDriver, name: string): Promise<Salvage | null> {
  return withDatabaseFile(driver, getSalvageFileName(name), selectSalvage).catch(
    (error: unknown) => {
      if (isCorruptionError(error)) return UNREADABLE_SALVAGE;
      throw error;
    },
  );
}
