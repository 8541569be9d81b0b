import type { SqlDatabase, SqlDriver } from '../ports';

/** Runs `task` on a connection of its own to the file `name`, which is created if it is missing. */
export async function withDatabaseFile<T>(
  driver: SqlDriver,
  name: string,
  task: (database: SqlDatabase) => Promise<T>,
): Promise<T> {
  const database = await driver.openDatabase(name);
  return task(database).finally(() => database.closeAsync());
}

/** Accepts a missing file. The driver refuses to delete one, so the file is opened first. */
export async function deleteDatabaseFile(driver: SqlDriver, name: string): Promise<void> {
  const database = await driver.openDatabase(name);
  await database.closeAsync();
  await driver.deleteDatabase(name);
}
