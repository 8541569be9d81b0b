import { mergeAlbumItems, type AlbumItem } from '@onetwo/domain/profile/albumItem';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { NewestPage, PageCursor } from '../../services/common/newestPages';
import { fetchAlbumPage } from '../../services/profile/album';
import { useUid } from '../account/useSession';
import { usePagePersister } from '../common/usePagePersister';
import { useServices } from '../common/useServices';

type AlbumPage = NewestPage<AlbumItem>;
type AlbumQuery = UseInfiniteQueryResult<InfiniteData<AlbumPage>>;

export function getAlbumQueryKey(userId: string): QueryKey {
  return ['album', userId];
}

function useAlbumPages(userId: string, kind: AlbumItem['kind']): AlbumQuery {
  const services = useServices();
  const viewerId = useUid();
  const persister = usePagePersister<AlbumPage, PageCursor | null>();
  // Another member can hide their videos at any time, so those are neither stored nor reused.
  const isCacheable = kind === 'photo' || viewerId === userId;
  return useInfiniteQuery<AlbumPage, Error, InfiniteData<AlbumPage>, QueryKey, PageCursor | null>({
    queryKey: [...getAlbumQueryKey(userId), kind, viewerId],
    queryFn: ({ pageParam }) => fetchAlbumPage(services, userId, kind, pageParam),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...(isCacheable ? { persister } : { gcTime: 0, staleTime: 0 }),
  });
}

interface Album {
  items: AlbumItem[];
  /** The query whose loading, error and paging state stands for the whole album. */
  query: AlbumQuery;
  refetch: () => Promise<unknown>;
  loadMore: () => void;
}

export function useAlbum(userId: string): Album {
  const photos = useAlbumPages(userId, 'photo');
  const videos = useAlbumPages(userId, 'video');
  const queries = [photos, videos];
  return {
    items: mergeAlbumItems(
      queries.map(({ data, hasNextPage }) => ({
        items: data?.pages.flatMap(({ items }) => items) ?? [],
        hasMore: hasNextPage,
      })),
    ),
    query: queries.find(({ data }) => data === undefined) ?? photos,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
    loadMore: () =>
      queries
        .filter(({ hasNextPage, isFetching }) => hasNextPage && !isFetching)
        .forEach((query) => void query.fetchNextPage()),
  };
}
