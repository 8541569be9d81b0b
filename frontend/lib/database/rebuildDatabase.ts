import type { SqlDatabase, SqlDriver } from '../ports';
import { withDatabaseFile } from './databaseFiles';
import { requireSupportedVersion, runInTransaction } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { REBUILD_RECORD_KEY, type RebuildRecord } from './rebuildRecord';
import { salvageDatabase, type Row, type Salvage } from './salvage';
import { deleteSalvageFile, readSalvageFile, writeSalvageFile } from './salvageFile';
import { isResourceError } from './sqlErrors';

// The app can be killed at any step of a rebuild, so one file always holds the readable rows: the
// salvage file while the database's version is 0, and the database at any other version.

/** Returns false if the row is refused, as one with overwritten bytes can be. */
async function tryInsertRow(database: SqlDatabase, table: string, row: Row): Promise<boolean> {
  const columns = Object.keys(row);
  const sql = `INSERT OR REPLACE INTO ${table} (${columns.join()})
    VALUES (${columns.map(() => '?').join()})`;
  try {
    await database.runAsync(sql, Object.values(row));
    return true;
  } catch (error) {
    if (isResourceError(error)) throw error;
    return false;
  }
}

/** Returns whether every row was restored. */
async function restoreRows(database: SqlDatabase, { tables }: Salvage): Promise<boolean> {
  if (tables === null) return false;
  let isComplete = true;
  for (const { name, rows } of tables) {
    for (const row of rows) {
      if (row === null || !(await tryInsertRow(database, name, row))) isComplete = false;
    }
  }
  return isComplete;
}

async function storeRebuildRecord(database: SqlDatabase, record: RebuildRecord): Promise<void> {
  // A loss that an earlier rebuild recorded stays until the user has been told.
  await database.runAsync(
    `INSERT OR ${record.hasLostData ? 'REPLACE' : 'IGNORE'} INTO key_values VALUES (?, ?)`,
    [REBUILD_RECORD_KEY, JSON.stringify(record)],
  );
}

async function restoreSalvage(database: SqlDatabase, salvage: Salvage): Promise<void> {
  requireSupportedVersion(salvage.version, MIGRATIONS);
  // The rebuild record needs the tables of version 1.
  const version = Math.max(salvage.version, 1);
  await runInTransaction(database, async () => {
    await database.execAsync(MIGRATIONS.slice(0, version).join(';'));
    const isComplete = await restoreRows(database, salvage);
    await storeRebuildRecord(database, { hasLostData: !isComplete });
    await database.execAsync(`PRAGMA user_version = ${version}`);
  });
}

/** Moves the readable rows of the corrupt file `name`, which must be closed, to its salvage file. */
export async function startRebuild(driver: SqlDriver, name: string): Promise<void> {
  const salvage = await withDatabaseFile(driver, name, salvageDatabase);
  await writeSalvageFile(driver, name, salvage);
  await driver.deleteDatabase(name);
}

/**
 * Fills `database`, the file `name` at version 0, with the salvaged rows and a `RebuildRecord`.
 * Resolves with false if no rebuild had started, as for a new account.
 */
export async function finishRebuild(
  driver: SqlDriver,
  name: string,
  database: SqlDatabase,
): Promise<boolean> {
  const salvage = await readSalvageFile(driver, name);
  if (salvage !== null) await restoreSalvage(database, salvage);
  await deleteSalvageFile(driver, name);
  return salvage !== null;
}
