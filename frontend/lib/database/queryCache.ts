import { DAY_MS } from '@onetwo/domain/common/durations';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import Constants from 'expo-constants';
import { logError } from '../logError';
import type { Databases, SqlValue } from '../ports';

const MAX_AGE_MS = 30 * DAY_MS;
/** The first key of each query that `restoreQueries` loads. Any other loads when it is used. */
const PRELOADED_QUERY_NAMES = [
  'blocks',
  'postList',
  'profile',
  'gym',
  'tournaments',
  'favoriteTournamentIds',
];
const PRELOAD_MAX_COUNT = 200;

interface CacheRow {
  key: string;
  value: string;
}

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

/** A clock that has since been set back would keep the data fresh until it catches up. */
function deserializeQuery(json: string): PersistedQuery {
  const query: PersistedQuery = JSON.parse(json);
  if (query.state.dataUpdatedAt <= Date.now()) return query;
  return { ...query, state: { ...query.state, dataUpdatedAt: Date.now() - DAY_MS } };
}

/** Persists queries in one account's database. A cache that cannot be used is only a miss. */
export function createQueryPersister(databases: Databases, uid: string | null): QueryPersister {
  async function executeSql(sql: string, parameters: SqlValue[]): Promise<CacheRow[]> {
    try {
      const database = await databases.open(uid);
      return await database.getAllAsync<CacheRow>(sql, parameters);
    } catch (error) {
      logError('Query cache access failed', error);
      return [];
    }
  }

  return experimental_createQueryPersister<string>({
    maxAge: MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    serialize: serializeQuery,
    deserialize: deserializeQuery,
    storage: {
      getItem: async (key) =>
        (await executeSql('SELECT key, value FROM query_cache WHERE key = ?', [key]))[0]?.value,
      entries: async () => {
        const rows = await executeSql(
          `SELECT key, value FROM query_cache
           WHERE substr(key, instr(key, '[')) ->> 0 IN (SELECT value FROM json_each(?))
           ORDER BY stored_at DESC LIMIT ?`,
          [JSON.stringify(PRELOADED_QUERY_NAMES), PRELOAD_MAX_COUNT],
        );
        return rows.map(({ key, value }) => [key, value]);
      },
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
