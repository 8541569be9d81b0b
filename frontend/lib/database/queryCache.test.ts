import { DAY_MS } from '@onetwo/domain/common/durations';
import { QueryClient } from '@tanstack/react-query';
import { createMemorySqlDriver } from '../../../dev/tests/support/sqlDriver';
import type { Databases } from '../ports';
import { createDatabases } from './databases';
import { createQueryPersister } from './queryCache';

jest.mock('../logError');

const queryKey = ['postList', 'feed'];

function createClient() {
  return new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
  });
}

async function createDatabasesWithCache(data: unknown, key = queryKey) {
  const databases = createDatabases(createMemorySqlDriver());
  const queryClient = createClient();
  queryClient.setQueryData(key, data);
  await createQueryPersister(databases, null).persistQueryByKey(key, queryClient);
  await databases.open(null);
  return databases;
}

function fetchAfterRestart(databases: Databases) {
  const persister = createQueryPersister(databases, null).persisterFn;
  return createClient().fetchQuery({ queryKey, queryFn: async () => 'from the server', persister });
}

it('serves a persisted query after a restart', async () => {
  expect(await fetchAfterRestart(await createDatabasesWithCache('cached'))).toBe('cached');
});

it('keeps only the first page of a paged query', async () => {
  const databases = await createDatabasesWithCache({ pages: ['a', 'b'], pageParams: [null, 1] });
  expect(await fetchAfterRestart(databases)).toEqual({ pages: ['a'], pageParams: [null] });
});

it('treats data as stale when it was stored under a clock that was a day ahead', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
  const databases = await createDatabasesWithCache('cached');
  clock.mockRestore();
  const queryClient = createClient();
  await createQueryPersister(databases, null).restoreQueries(queryClient);
  expect(queryClient.getQueryCache().find({ queryKey })?.isStaleByTime(60_000)).toBe(true);
});

it('asks the server when the cached value is corrupt', async () => {
  const databases = await createDatabasesWithCache('cached');
  await (await databases.open(null)).execAsync(`UPDATE query_cache SET value = '{"sta'`);
  expect(await fetchAfterRestart(databases)).toBe('from the server');
});

it('asks the server when SQLite cannot be opened', async () => {
  const openDatabase = () => Promise.reject(new Error('disk I/O error'));
  const databases = createDatabases({ ...createMemorySqlDriver(), openDatabase });
  expect(await fetchAfterRestart(databases)).toBe('from the server');
});

async function preloadAfterRestart(databases: Databases) {
  const queryClient = createClient();
  await createQueryPersister(databases, null).restoreQueries(queryClient);
  return queryClient;
}

it('preloads the feed', async () => {
  const queryClient = await preloadAfterRestart(await createDatabasesWithCache('cached'));
  expect(queryClient.getQueryData(queryKey)).toBe('cached');
});

it('does not preload a query that no tab shows', async () => {
  const boutsKey = ['bouts', 'postList'];
  const queryClient = await preloadAfterRestart(await createDatabasesWithCache('cached', boutsKey));
  expect(queryClient.getQueryData(boutsKey)).toBeUndefined();
});
