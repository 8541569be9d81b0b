import type { FeedFilter, FeedItem } from '@onetwo/domain/community/feed';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchFeedPage, fetchHiddenPosts } from '../../services/community/postLists';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { HIDDEN_POSTS_KEY } from './postCache';
import { usePostList, type PostList } from './usePostList';

/** The feed. The member's own posts that are hidden pending review come first. */
export function useFeed(filter: FeedFilter): PostList<FeedItem> {
  const services = useServices();
  const uid = useUid();
  const { items, query } = usePostList({
    key: ['feed', filter],
    fetchPage: (cursor) => fetchFeedPage(services, filter, cursor),
    isPersisted: true,
  });
  const { data: hiddenPosts = [] } = useQuery({
    queryKey: [HIDDEN_POSTS_KEY, uid],
    queryFn: uid ? () => fetchHiddenPosts(services, uid) : skipToken,
  });
  const pinnedPosts = hiddenPosts.filter(
    ({ board }) => filter.followeeIds === null && (filter.board ?? board) === board,
  );
  const otherItems = items.filter(({ id }) => !pinnedPosts.some((post) => post.id === id));
  return { items: [...pinnedPosts, ...otherItems], query };
}
