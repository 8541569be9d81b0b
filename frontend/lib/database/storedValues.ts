import type * as z from 'zod';
import type { Databases } from '../ports';

/** A JSON value on the device, such as a draft. `uid` selects the account; null is the guest. */
export interface StoredValue<T> {
  /** Resolves with null if nothing is stored, or what is stored does not match the schema. */
  read(databases: Databases, uid: string | null): Promise<T | null>;
  write(databases: Databases, uid: string | null, value: T): Promise<void>;
  delete(databases: Databases, uid: string | null): Promise<void>;
}

export function defineStoredValue<T>(key: string, schema: z.ZodType<T>): StoredValue<T> {
  return {
    async read(databases, uid) {
      const database = await databases.open(uid);
      const [row] = await database.getAllAsync<{ value: string }>(
        'SELECT value FROM key_values WHERE key = ? AND json_valid(value)',
        [key],
      );
      return row ? (schema.safeParse(JSON.parse(row.value)).data ?? null) : null;
    },
    async write(databases, uid, value) {
      const database = await databases.open(uid);
      await database.runAsync('INSERT OR REPLACE INTO key_values VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
    async delete(databases, uid) {
      const database = await databases.open(uid);
      await database.runAsync('DELETE FROM key_values WHERE key = ?', [key]);
    },
  };
}
