import { logError } from '../logError';
import type { Databases, SqlDatabase, SqlDriver } from '../ports';
import { deleteDatabaseFile } from './databaseFiles';
import { migrateDatabase, readDatabaseVersion } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { finishRebuild, startRebuild } from './rebuildDatabase';
import { deleteSalvageFile } from './salvageFile';
import { isCorruptionError } from './sqlErrors';

type Statement<T> = (database: SqlDatabase) => Promise<T>;

interface RecoveringDatabase extends SqlDatabase {
  /** Deletes a salvage file that a kill left behind, once the database itself holds the rows. */
  deleteStaleSalvage(): Promise<void>;
}

function getDatabaseName(uid: string | null): string {
  return uid === null ? 'device.db' : `account-${uid}.db`;
}

async function connectDatabase(
  driver: SqlDriver,
  name: string,
  onRebuild: () => void,
): Promise<SqlDatabase> {
  const database = await driver.openDatabase(name);
  try {
    await database.execAsync('PRAGMA journal_mode = WAL');
    const version = await readDatabaseVersion(database, MIGRATIONS);
    if (version === 0 && (await finishRebuild(driver, name, database))) onRebuild();
    if (version < MIGRATIONS.length) await migrateDatabase(database, MIGRATIONS);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/**
 * Returns a database that connects on its first statement, and again after a failure to connect. A
 * statement that meets corruption rebuilds the file and runs again, so that a launch needs no
 * integrity check.
 */
function createRecoveringDatabase(
  driver: SqlDriver,
  name: string,
  onRebuild: () => void,
): RecoveringDatabase {
  let connection: Promise<SqlDatabase> | null = null;
  const runningStatements = new Set<Promise<unknown>>();
  let rebuildCount = 0;
  let isClosed = false;

  function setConnection(newConnection: Promise<SqlDatabase>): Promise<SqlDatabase> {
    connection = newConnection;
    newConnection.catch(() => {
      if (connection === newConnection) connection = null;
    });
    return newConnection;
  }

  async function getConnection(): Promise<SqlDatabase> {
    if (isClosed) throw new Error(`Database ${name} is closed`);
    return connection ?? setConnection(connectDatabase(driver, name, onRebuild));
  }

  /** Waits for the running statements, so that a rebuild salvages what they write. */
  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    await Promise.allSettled([...runningStatements]);
    const database = await closingConnection?.catch(() => null);
    await database?.closeAsync();
  }

  async function rebuildAndConnect(): Promise<SqlDatabase> {
    await closeConnection();
    await startRebuild(driver, name);
    return connectDatabase(driver, name, onRebuild);
  }

  function executeOnce<T>(statement: Statement<T>): Promise<T> {
    const result = getConnection().then(statement);
    runningStatements.add(result);
    return result.finally(() => runningStatements.delete(result));
  }

  async function executeWithRecovery<T>(statement: Statement<T>): Promise<T> {
    const initialRebuildCount = rebuildCount;
    try {
      return await executeOnce(statement);
    } catch (error) {
      if (isClosed || !isCorruptionError(error)) throw error;
      // Concurrent statements meet the same corruption, and share one rebuild.
      if (rebuildCount === initialRebuildCount) {
        logError(`Database ${name} is corrupt`, error);
        rebuildCount += 1;
        void setConnection(rebuildAndConnect());
      }
      return executeOnce(statement);
    }
  }

  return {
    execAsync: (sql) => executeWithRecovery((database) => database.execAsync(sql)),
    runAsync: (sql, parameters) =>
      executeWithRecovery((database) => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      executeWithRecovery((database) => database.getAllAsync(sql, parameters)),
    deleteStaleSalvage: () => executeWithRecovery(() => deleteSalvageFile(driver, name)),
    closeAsync() {
      isClosed = true;
      return closeConnection();
    },
  };
}

export function createDatabases(driver: SqlDriver): Databases {
  const databasesByUid = new Map<string | null, RecoveringDatabase>();
  const rebuildListeners = new Set<() => void>();

  function notifyOfRebuild(): void {
    for (const listener of rebuildListeners) listener();
  }

  function getDatabase(uid: string | null): RecoveringDatabase {
    const database =
      databasesByUid.get(uid) ??
      createRecoveringDatabase(driver, getDatabaseName(uid), notifyOfRebuild);
    databasesByUid.set(uid, database);
    return database;
  }

  return {
    open: async (uid) => getDatabase(uid),
    async delete(uid) {
      // A statement that arrives meanwhile meets the closed database, instead of reopening the file.
      const database = getDatabase(uid);
      try {
        await database.closeAsync();
        // In the other order, a kill in between would let the next launch restore the salvage.
        await deleteSalvageFile(driver, getDatabaseName(uid));
        await deleteDatabaseFile(driver, getDatabaseName(uid));
      } finally {
        databasesByUid.delete(uid);
      }
      // A salvage of the device's database can hold this account's session.
      await getDatabase(null).deleteStaleSalvage();
    },
    subscribeToRebuilds(listener) {
      rebuildListeners.add(listener);
      return () => rebuildListeners.delete(listener);
    },
  };
}
