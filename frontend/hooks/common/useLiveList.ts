import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Subscribe } from '../../services/common/documents';
import { PAGE_SIZE, type LivePage } from '../../services/common/newestPages';
import { useLiveQuery } from './useLiveQuery';

export interface LiveList<T> {
  query: UseQueryResult<LivePage<T>>;
  loadMore: () => void;
}

/** A live list whose listener widens by one page at a time. SQLite caches the first page. */
export function useLiveList<T>(
  queryKey: QueryKey,
  watchItems: ((itemCount: number) => Subscribe<LivePage<T>>) | null,
): LiveList<T> {
  const queryClient = useQueryClient();
  const [itemCount, setItemCount] = useState(PAGE_SIZE);
  const query = useLiveQuery({
    queryKey: [...queryKey, itemCount],
    subscribe: watchItems?.(itemCount) ?? null,
    isPersisted: itemCount === PAGE_SIZE,
  });

  function loadMore(): void {
    if (!query.data?.hasMore) return;
    const nextItemCount = itemCount + PAGE_SIZE;
    // The loaded items stay on screen until the wider listener delivers.
    queryClient.setQueryData([...queryKey, nextItemCount], { ...query.data, hasMore: false });
    setItemCount(nextItemCount);
  }

  return { query, loadMore };
}
