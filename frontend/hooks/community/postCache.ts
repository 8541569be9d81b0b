import type { FeedItem } from '@onetwo/domain/community/feed';
import type { Page } from '@onetwo/domain/community/mergeSources';
import type { Post } from '@onetwo/domain/community/post';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** The first element of the key of every paged list of posts. */
export const POST_LIST_KEY = 'postList';
export const HIDDEN_POSTS_KEY = 'hiddenPosts';

type PostListData = InfiniteData<Page<FeedItem>>;

export function getPostQueryKey(postId: string | null): QueryKey {
  return ['post', postId];
}

/** Shows the current state of a post in every list that has it. A `post` of null removes it. */
export function updateListedPost(
  queryClient: QueryClient,
  postId: string,
  post: Post | null,
): void {
  const replacePost = <T extends FeedItem>(items: T[]): (T | Post)[] =>
    items.flatMap<T | Post>((item) => (item.id === postId ? (post ?? []) : item));

  for (const [queryKey, data] of queryClient.getQueriesData<PostListData>({
    queryKey: [POST_LIST_KEY],
  })) {
    if (!data?.pages.some(({ items }) => items.some(({ id }) => id === postId))) continue;
    const pages = data.pages.map((page) => ({ ...page, items: replacePost(page.items) }));
    // The rest of the list is no fresher than before.
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt });
  }
  queryClient.setQueriesData<Post[]>(
    { queryKey: [HIDDEN_POSTS_KEY] },
    (posts) => posts && replacePost(posts),
  );
}

/** Reloads every list of posts from its first page; a refetch would request every loaded page. */
export async function refreshPostLists(queryClient: QueryClient): Promise<void> {
  queryClient.setQueriesData<PostListData>(
    { queryKey: [POST_LIST_KEY] },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
  await Promise.all(
    [POST_LIST_KEY, HIDDEN_POSTS_KEY].map((key) =>
      queryClient.invalidateQueries({ queryKey: [key] }),
    ),
  );
}
