import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '../ports';

/**
 * Finalizing a failed statement fails too. expo-sqlite's shorthand methods reject with that second
 * error, whose message can hide a corruption.
 */
async function executeStatement<T>(
  database: SQLiteDatabase,
  sql: string,
  execute: (statement: SQLiteStatement) => Promise<T>,
): Promise<T> {
  const statement = await database.prepareAsync(sql);
  const result = await execute(statement).catch(async (error: unknown) => {
    await statement.finalizeAsync().catch(() => {});
    throw error;
  });
  await statement.finalizeAsync();
  return result;
}

export const sqlDriver: SqlDriver = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      execAsync: (sql) => database.execAsync(sql),
      runAsync: (sql, parameters) =>
        executeStatement(database, sql, (statement) => statement.executeAsync(parameters)),
      getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
        executeStatement(database, sql, async (statement) =>
          (await statement.executeAsync<Row>(parameters)).getAllAsync(),
        ),
      closeAsync: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
