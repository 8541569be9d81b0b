import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { QueryPersister } from '../../lib/database/queryCache';
import type { Subscribe } from '../../services/common/documents';

/**
 * Writes each value of `subscribe` into the query, until the returned function is called. Firestore
 * ends a listener that fails, so a new one starts after the query's next successful fetch.
 */
export function listenToQuery<T>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  subscribe: Subscribe<T>,
  persister: QueryPersister | null,
): () => void {
  let isStopped = false;
  let unsubscribe = subscribe(storeData, handleError);

  async function storeData(data: T): Promise<void> {
    // A slower read from SQLite must not overwrite this newer data.
    await queryClient.cancelQueries({ queryKey, exact: true });
    // The account may have changed meanwhile.
    if (isStopped) return;
    queryClient.setQueryData(queryKey, data);
    await persister?.persistQueryByKey(queryKey, queryClient);
  }

  function handleError(): void {
    unsubscribe();
    unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      const isFetched =
        event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (!isFetched || event.query.queryHash !== hashKey(queryKey)) return;
      unsubscribe();
      unsubscribe = subscribe(storeData, handleError);
    });
    // If the error lasts, the refetch meets it too and puts the query in its error state.
    void queryClient.invalidateQueries({ queryKey, exact: true });
  }

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
