import { DAY_MS } from '@onetwo/domain/common/durations';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import Constants from 'expo-constants';
import { logError } from '../logError';
import type { Databases, SqlValue } from '../ports';

const MAX_AGE_MS = 30 * DAY_MS;

export type QueryPersister = ReturnType<typeof experimental_createQueryPersister<string>>;

/** Keeps only the first page of a paged query, because a restored query refetches every page. */
function serializeQuery(query: PersistedQuery): string {
  const { data } = query.state;
  if (typeof data !== 'object' || data === null || !('pageParams' in data && 'pages' in data)) {
    return JSON.stringify(query);
  }
  const { pages, pageParams } = data as { pages: unknown[]; pageParams: unknown[] };
  const firstPage = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return JSON.stringify({ ...query, state: { ...query.state, data: firstPage } });
}

/** Persists queries in one account's database. A cache that cannot be used is only a miss. */
export function createQueryPersister(databases: Databases, uid: string | null): QueryPersister {
  async function executeSql(sql: string, parameters: SqlValue[]): Promise<string | undefined> {
    try {
      const database = await databases.open(uid);
      const [row] = await database.getAllAsync<{ value: string }>(sql, parameters);
      return row?.value;
    } catch (error) {
      logError('Query cache access failed', error);
      return undefined;
    }
  }

  return experimental_createQueryPersister<string>({
    maxAge: MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    serialize: serializeQuery,
    storage: {
      getItem: (key) => executeSql('SELECT value FROM query_cache WHERE key = ?', [key]),
      setItem: (key, value) =>
        executeSql('INSERT OR REPLACE INTO query_cache VALUES (?, ?, ?)', [key, value, Date.now()]),
      removeItem: async (key) => {
        await executeSql('DELETE FROM query_cache WHERE key = ?', [key]);
      },
    },
  });
}

export async function deleteExpiredQueries(
  databases: Databases,
  uid: string | null,
): Promise<void> {
  const database = await databases.open(uid);
  await database.runAsync('DELETE FROM query_cache WHERE stored_at < ?', [Date.now() - MAX_AGE_MS]);
}
