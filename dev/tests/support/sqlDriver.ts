import type { SqlDriver } from '@onetwo/frontend/lib/ports';
import initSqlJs, { type Database } from 'sql.js';

const sqlJs = initSqlJs();

export interface MemorySqlDriver extends SqlDriver {
  /** Replaces the bytes of a database, for the connections that are opened afterwards. */
  editFile(name: string, editBytes: (bytes: Buffer) => Buffer): Promise<void>;
  listFileNames(): string[];
  /** Rolls back every open transaction, as the end of the process does. */
  rollBackTransactions(): void;
  /** Frees their memory: the heap of sql.js holds only a few hundred databases. */
  deleteAllFiles(): void;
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
    async deleteDatabase(name) {
      const database = databases.get(name);
      if (!database) throw new Error(`Database ${name} not found`);
      database.close();
      databases.delete(name);
    },
    listFileNames: () => [...databases.keys()],
    rollBackTransactions() {
      for (const database of databases.values()) {
        // SQLite refuses a ROLLBACK outside a transaction, and accepts a SAVEPOINT anywhere.
        database.exec('SAVEPOINT any_state; ROLLBACK');
      }
    },
    deleteAllFiles() {
      for (const database of databases.values()) database.close();
      databases.clear();
    },
    async editFile(name, editBytes) {
      const { Database } = await sqlJs;
      const database = databases.get(name)!;
      databases.set(name, new Database(editBytes(Buffer.from(database.export()))));
      database.close();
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

/**
 * Returns a driver that passes each call to `interceptCall` first. `description` is the call's SQL,
 * or its action and file name.
 */
export function interceptDriver(
  driver: SqlDriver,
  interceptCall: (description: string) => Promise<void> | void,
): SqlDriver {
  async function runCall<T>(description: string, call: () => Promise<T>): Promise<T> {
    await interceptCall(description);
    return call();
  }
  return {
    async openDatabase(name) {
      const database = await runCall(`open ${name}`, () => driver.openDatabase(name));
      return {
        execAsync: (sql) => runCall(sql, () => database.execAsync(sql)),
        runAsync: (sql, parameters) => runCall(sql, () => database.runAsync(sql, parameters)),
        getAllAsync: (sql, parameters) => runCall(sql, () => database.getAllAsync(sql, parameters)),
        closeAsync: () => runCall(`close ${name}`, () => database.closeAsync()),
      };
    },
    deleteDatabase: (name) => runCall(`delete ${name}`, () => driver.deleteDatabase(name)),
  };
}
