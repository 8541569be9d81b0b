import type { SqlDatabase } from '../ports';

/** Throws for a `version` that only a newer release knows. */
export function requireSupportedVersion(version: number, migrations: readonly string[]): void {
  if (version > migrations.length) {
    throw new Error(`Database version ${version} exceeds supported ${migrations.length}`);
  }
}

/** Rejects for a database that a newer release has migrated. */
export async function readDatabaseVersion(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<number> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  requireSupportedVersion(storedVersion, migrations);
  return storedVersion;
}

/** Nothing else may use the connection until the promise settles. */
export async function runInTransaction(
  database: SqlDatabase,
  task: () => Promise<void>,
): Promise<void> {
  await database.execAsync('BEGIN');
  try {
    await task();
    await database.execAsync('COMMIT');
  } catch (error) {
    await database.execAsync('ROLLBACK');
    throw error;
  }
}

/** Applies each migration past the database's `user_version`, in a transaction of its own. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<void> {
  const storedVersion = await readDatabaseVersion(database, migrations);
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runInTransaction(database, () =>
      database.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
