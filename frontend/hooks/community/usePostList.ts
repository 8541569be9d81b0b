import { getFeedItemAuthorId, isPost, type FeedItem } from '@onetwo/domain/community/feed';
import { flattenPages, type Page, type SortKey } from '@onetwo/domain/community/mergeSources';
import { filterBlocked } from '@onetwo/domain/moderation/block';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { usePagePersister } from '../common/usePagePersister';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';
import { POST_LIST_KEY } from './postCache';
import { useLikeLookup } from './useLike';

export interface PostList<T> {
  items: T[];
  query: UseInfiniteQueryResult<InfiniteData<Page<T>>>;
}

interface PostListOptions<T> {
  key: QueryKey;
  fetchPage: (cursor: SortKey | null) => Promise<Page<T>>;
  isPersisted: boolean;
}

/** A paged list without duplicates and blocked members, whose rows know the member's likes. */
export function usePostList<T extends FeedItem>({
  key,
  fetchPage,
  isPersisted,
}: PostListOptions<T>): PostList<T> {
  const persister = usePagePersister<Page<T>, SortKey | null>();
  const blockedUserIds = useBlockedUserIds();
  const query = useInfiniteQuery<Page<T>, Error, InfiniteData<Page<T>>, QueryKey, SortKey | null>({
    queryKey: [POST_LIST_KEY, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    persister: isPersisted ? persister : undefined,
    // Deep in a list, a refetch would request every page and move the rows being read.
    refetchOnWindowFocus: ({ state }) => (state.data?.pages.length ?? 0) <= 1,
  });
  const items = filterBlocked(
    flattenPages(query.data?.pages ?? []),
    blockedUserIds,
    getFeedItemAuthorId,
  );
  useLikeLookup(items.filter(isPost).map(({ id }) => id));
  return { items, query };
}
