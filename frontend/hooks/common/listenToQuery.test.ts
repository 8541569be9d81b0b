import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { listenToQuery } from './listenToQuery';

const queryKey = ['post'];

function startLiveQuery(queryFn: () => Promise<string>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    initialData: 'cached',
    staleTime: Infinity,
    retry: false,
  });
  observer.subscribe(() => {});
  const listeners: { onData: (data: string) => unknown; onError: (error: Error) => void }[] = [];
  const stopListener = listenToQuery<string>(
    queryClient,
    queryKey,
    (onData, onError) => {
      listeners.push({ onData, onError });
      return () => {};
    },
    null,
  );
  return { observer, listeners, stopListener };
}

it('starts a new listener after a transient failure', async () => {
  const { listeners } = startLiveQuery(async () => 'fetched');
  listeners[0]!.onError(new Error('resource-exhausted'));
  await waitFor(() => expect(listeners).toHaveLength(2));
});

it('stays in the error state, without a listener, until a retry succeeds', async () => {
  const queryFn = jest.fn().mockRejectedValueOnce(new Error('denied')).mockResolvedValue('fetched');
  const { observer, listeners } = startLiveQuery(queryFn);
  listeners[0]!.onError(new Error('denied'));
  await waitFor(() => expect(observer.getCurrentResult().status).toBe('error'));
  expect(listeners).toHaveLength(1);

  await observer.refetch();
  expect(listeners).toHaveLength(2);
});

it('drops a value that was on its way when the listener stopped', async () => {
  const { observer, listeners, stopListener } = startLiveQuery(async () => 'fetched');
  const delivery = listeners[0]!.onData('previous account');
  stopListener();
  await delivery;
  expect(observer.getCurrentResult().data).toBe('cached');
});
