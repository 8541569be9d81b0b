import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createMemorySqlDriver } from '../../../dev/tests/support/sqlDriver';
import { createDatabases } from '../../lib/database/databases';
import { createQueryPersister } from '../../lib/database/queryCache';
import { useLiveQuery } from './useLiveQuery';
import { QueryPersisterContext } from './useQueryPersister';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const queryKey = ['bouts'];

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

async function renderLiveQuery(cachedData?: string) {
  const persister = createQueryPersister(createDatabases(createMemorySqlDriver()), null);
  if (cachedData !== undefined) {
    const previousClient = createClient();
    previousClient.setQueryData(queryKey, cachedData);
    await persister.persistQueryByKey(queryKey, previousClient);
  }
  const listeners = new Set<(data: string) => void>();
  const subscribe = (onData: (data: string) => void) => {
    listeners.add(onData);
    return () => void listeners.delete(onData);
  };
  const queryClient = createClient();
  const { result } = renderHook(
    () => useLiveQuery({ queryKey, subscribe, isPersisted: true }).data,
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>
          <QueryPersisterContext value={persister}>{children}</QueryPersisterContext>
        </QueryClientProvider>
      ),
    },
  );
  return { result, listeners };
}

it('starts no listener while SQLite is being read', async () => {
  const { result, listeners } = await renderLiveQuery('cached');
  expect(listeners.size).toBe(0);
  await waitFor(() => expect(result.current).toBe('cached'));
});

it("replaces the cached data with the listener's", async () => {
  const { result, listeners } = await renderLiveQuery('cached');
  await waitFor(() => expect(listeners.size).toBe(1));
  await act(async () => listeners.forEach((onData) => onData('live')));
  await waitFor(() => expect(result.current).toBe('live'));
});

it('listens during the first fetch when nothing is cached, so that both share one read', async () => {
  const { listeners } = await renderLiveQuery();
  await waitFor(() => expect(listeners.size).toBe(2));
});
