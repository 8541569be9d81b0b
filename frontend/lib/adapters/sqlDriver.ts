import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../ports';

export const sqlDriver: SqlDriver = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync('PRAGMA journal_mode = WAL');
    return database;
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
