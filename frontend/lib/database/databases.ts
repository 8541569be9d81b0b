import type { Databases, SqlDatabase, SqlDriver } from '../ports';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';

function getDatabaseName(uid: string | null): string {
  return uid === null ? 'device.db' : `account-${uid}.db`;
}

export function createDatabases(driver: SqlDriver): Databases {
  const connections = new Map<string | null, Promise<SqlDatabase>>();

  async function connectDatabase(uid: string | null): Promise<SqlDatabase> {
    try {
      const database = await driver.openDatabase(getDatabaseName(uid));
      await migrateDatabase(database, MIGRATIONS);
      return database;
    } catch (error) {
      connections.delete(uid);
      throw error;
    }
  }

  return {
    open(uid) {
      const connection = connections.get(uid) ?? connectDatabase(uid);
      connections.set(uid, connection);
      return connection;
    },
    async delete(uid) {
      const database = await this.open(uid);
      connections.delete(uid);
      await database.closeAsync();
      await driver.deleteDatabase(getDatabaseName(uid));
    },
  };
}
