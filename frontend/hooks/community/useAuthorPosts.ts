import type { Post } from '@onetwo/domain/community/post';
import { fetchAuthorPostPage } from '../../services/community/postLists';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { usePostList, type PostList } from './usePostList';

/** One member's posts, newest first. */
export function useAuthorPosts(userId: string): { posts: Post[]; query: PostList<Post>['query'] } {
  const services = useServices();
  const author = { authorId: userId, isOwn: useUid() === userId };
  const { items, query } = usePostList({
    key: ['author', author],
    fetchPage: (cursor) => fetchAuthorPostPage(services, author, cursor),
    isPersisted: author.isOwn,
  });
  return { posts: items, query };
}
