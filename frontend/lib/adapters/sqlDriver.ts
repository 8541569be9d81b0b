import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../ports';

export const sqlDriver: SqlDriver = {
  openDatabase: (name) => openDatabaseAsync(name),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
