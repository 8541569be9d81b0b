import { splitIntoChunks } from '@onetwo/domain/common/chunks';
import type { Post } from '@onetwo/domain/community/post';
import type { AlbumItem } from '@onetwo/domain/profile/albumItem';
import type { FightResult } from '@onetwo/domain/profile/fightResult';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useAuthorPosts } from '../community/useAuthorPosts';
import { useAlbum } from './useAlbum';
import { useFightResults } from './useFightResults';

export const ALBUM_COLUMN_COUNT = 3;

export type ProfileSection = 'album' | 'posts' | 'results';

export type ProfileRow = { key: string } & (
  | { type: 'album'; items: AlbumItem[] }
  | { type: 'post'; post: Post }
  | { type: 'result'; result: FightResult }
);

interface SectionContent {
  rows: ProfileRow[];
  query: UseQueryResult<unknown> | UseInfiniteQueryResult<unknown>;
  loadMore?: () => void;
}

interface ProfileContent extends SectionContent {
  albumItems: AlbumItem[];
  results: FightResult[] | undefined;
  refetch: () => Promise<unknown>;
}

/** The rows of a profile's selected section, which share one list with the profile's header. */
export function useProfileContent(userId: string, section: ProfileSection): ProfileContent {
  const album = useAlbum(userId);
  const { posts, query: postsQuery } = useAuthorPosts(userId);
  const resultsQuery = useFightResults(userId);

  const sections: Record<ProfileSection, SectionContent> = {
    album: {
      rows: splitIntoChunks(album.items, ALBUM_COLUMN_COUNT).map((items, index) => ({
        type: 'album',
        key: `album:${index}`,
        items,
      })),
      query: album.query,
      loadMore: album.loadMore,
    },
    posts: {
      rows: posts.map((post) => ({ type: 'post', key: `post:${post.id}`, post })),
      query: postsQuery,
      loadMore: () => {
        if (postsQuery.hasNextPage && !postsQuery.isFetching) void postsQuery.fetchNextPage();
      },
    },
    results: {
      rows: (resultsQuery.data ?? []).map((result) => ({
        type: 'result',
        key: `result:${result.id}`,
        result,
      })),
      query: resultsQuery,
    },
  };

  return {
    ...sections[section],
    albumItems: album.items,
    results: resultsQuery.data,
    refetch: () => Promise.all([album.refetch(), postsQuery.refetch(), resultsQuery.refetch()]),
  };
}
