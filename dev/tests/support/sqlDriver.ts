import type { SqlDriver } from '@onetwo/frontend/lib/ports';
import initSqlJs, { type Database } from 'sql.js';

const sqlJs = initSqlJs();

/** SQLite in memory. The databases outlive a restart of the app, like files. */
export function createMemorySqlDriver(): SqlDriver {
  const databases = new Map<string, Database>();
  return {
    async openDatabase(name) {
      const { Database } = await sqlJs;
      const database = databases.get(name) ?? new Database();
      databases.set(name, database);
      return {
        execAsync: async (sql) => void database.exec(sql),
        runAsync: async (sql, parameters) => ({
          changes: database.run(sql, parameters).getRowsModified(),
        }),
        async getAllAsync(sql, parameters) {
          const [{ columns, values } = { columns: [], values: [] }] = database.exec(
            sql,
            parameters,
          );
          return values.map((row) =>
            Object.fromEntries(columns.map((column, index) => [column, row[index]])),
          ) as never;
        },
        closeAsync: async () => {},
      };
    },
    deleteDatabase: async (name) => void databases.delete(name),
  };
}
