import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { fetchFirstValue, type Subscribe } from '../../services/common/documents';
import { useUid } from '../account/useSession';
import { listenToQuery } from './listenToQuery';
import { useQueryPersister } from './useQueryPersister';

interface LiveQueryOptions<T> {
  queryKey: QueryKey;
  /** Null disables the query. */
  subscribe: Subscribe<T> | null;
  /** Whether to cache the data in SQLite, for a launch without a network. */
  isPersisted?: boolean;
}

/** A query that a Firestore listener keeps current while its screen is focused. */
export function useLiveQuery<T>({
  queryKey,
  subscribe,
  isPersisted = false,
}: LiveQueryOptions<T>): UseQueryResult<T> {
  const queryClient = useQueryClient();
  const persister = useQueryPersister();
  const uid = useUid();
  const isFocused = useIsFocused();
  const [isCacheMiss, setIsCacheMiss] = useState(false);

  function fetchFromServer(subscribeToServer: Subscribe<T>): Promise<T> {
    // The listener joins this request, so that the documents are read once.
    setIsCacheMiss(true);
    return fetchFirstValue(subscribeToServer);
  }

  const query = useQuery<T>({
    queryKey,
    queryFn: subscribe ? () => fetchFromServer(subscribe) : skipToken,
    persister: isPersisted ? persister.persisterFn : undefined,
    staleTime: Infinity,
  });

  const startListener = useEffectEvent(() =>
    subscribe
      ? listenToQuery(queryClient, queryKey, subscribe, isPersisted ? persister : null)
      : undefined,
  );
  // Decoding the listener's first snapshot would delay cached data, so it waits until that data has
  // been read from SQLite and rendered, with its deferred parts.
  const isReadingCache = isPersisted && query.isPending && !isCacheMiss;
  const isCacheRendered = useDeferredValue(!isReadingCache, false);
  const isListening = isFocused && subscribe !== null && (isCacheMiss || isCacheRendered);
  const queryHash = hashKey(queryKey);
  useEffect(() => (isListening ? startListener() : undefined), [isListening, queryHash, uid]);

  return query;
}
