import type { SqlDriver } from '@onetwo/frontend/lib/ports';
import initSqlJs, { type Database } from 'sql.js';

const sqlJs = initSqlJs();

interface MemorySqlDriver extends SqlDriver {
  /** Replaces the bytes of a database, for the connections that are opened afterwards. */
  editFile(name: string, editBytes: (bytes: Buffer) => Buffer): Promise<void>;
}

/** SQLite in memory. The databases outlive a restart of the app, like files. */
export function createMemorySqlDriver(): MemorySqlDriver {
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
    async editFile(name, editBytes) {
      const { Database } = await sqlJs;
      databases.set(name, new Database(editBytes(Buffer.from(databases.get(name)!.export()))));
    },
  };
}

const PAGE_SIZE = 4096;

/** Overwrites every page of a database file that holds `text`. */
export function corruptPages(bytes: Buffer, text: string): Buffer {
  for (let offset = 0; offset < bytes.length; offset += PAGE_SIZE) {
    const page = bytes.subarray(offset, offset + PAGE_SIZE);
    if (page.includes(text)) page.fill(0xff);
  }
  return bytes;
}
