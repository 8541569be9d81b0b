import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  MutationCache,
  notifyManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getErrorReason } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** A failed mutation shows a toast, unless its screen shows the error itself. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

// The default, a timer, would show a tap's result one frame after the tap.
notifyManager.setScheduler(queueMicrotask);

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 60_000,
        // The first attempt runs offline too, because it may be served from SQLite.
        networkMode: 'offlineFirst',
        // A timeout is not retried: the user has already waited long enough to be told.
        retry: (failureCount, error) =>
          failureCount < 1 && getErrorReason(error) === 'common.errors.network',
      },
      // An offline write fails at once instead of waiting in memory.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.showsOwnError) onMutationError(error);
      },
    }),
  });
}
