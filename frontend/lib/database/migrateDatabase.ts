import type { SqlDatabase } from '../ports';

/** Rejects for a database that a newer release has migrated. */
export async function readDatabaseVersion(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<number> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`Database version ${storedVersion} exceeds supported ${migrations.length}`);
  }
  return storedVersion;
}

/** Applies each migration past the database's `user_version`, in a transaction of its own. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<void> {
  const storedVersion = await readDatabaseVersion(database, migrations);
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await database.execAsync('BEGIN');
    try {
      await database.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`);
      await database.execAsync('COMMIT');
    } catch (error) {
      await database.execAsync('ROLLBACK');
      throw error;
    }
  }
}
