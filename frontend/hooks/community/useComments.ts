import {
  groupComments,
  type Comment,
  type CommentListItem,
} from '@onetwo/domain/community/comment';
import type { Post } from '@onetwo/domain/community/post';
import { filterBlocked } from '@onetwo/domain/moderation/block';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import {
  createComment,
  deleteComment,
  fetchCommentPage,
  type CommentPage,
  type CommentPageRequest,
  type NewComment,
} from '../../services/community/comments';
import { usePagePersister } from '../common/usePagePersister';
import { useRepeatableCreation } from '../common/useRepeatableCreation';
import { useServices } from '../common/useServices';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';
import { useLikeLookup } from './useLike';

type CommentData = InfiniteData<CommentPage>;

export interface CommentList {
  items: CommentListItem[];
  /** The uids of the loaded comments' authors. */
  authorIds: string[];
  query: UseInfiniteQueryResult<CommentData>;
}

function getCommentsQueryKey(postId: string): QueryKey {
  return ['comments', postId];
}

/** A post's comments, paged in both directions from `focusedCommentId`, or from the first one. */
export function useComments(post: Post, focusedCommentId: string | null): CommentList {
  const services = useServices();
  const persister = usePagePersister<CommentPage, CommentPageRequest>();
  const blockedUserIds = useBlockedUserIds();
  const query = useInfiniteQuery<CommentPage, Error, CommentData, QueryKey, CommentPageRequest>({
    queryKey: [...getCommentsQueryKey(post.id), focusedCommentId],
    queryFn: ({ pageParam }) => fetchCommentPage(services, post.id, pageParam),
    initialPageParam: focusedCommentId
      ? { direction: 'around', commentId: focusedCommentId }
      : { direction: 'after', cursor: null },
    getPreviousPageParam: (page) => page.previousRequest,
    getNextPageParam: (page) => page.nextRequest,
    placeholderData: keepPreviousData,
    persister: focusedCommentId ? undefined : persister,
    // Reopening a post starts at its first page again, instead of refetching every loaded page.
    staleTime: 0,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  // The post is live, so its count announces new comments. A long thread waits for a refresh.
  const seenCountRef = useRef(post.commentCount);
  const isShortThread = query.data?.pages.length === 1 && !query.hasNextPage;
  const { refetch } = query;
  useEffect(() => {
    if (seenCountRef.current !== post.commentCount && isShortThread) void refetch();
    seenCountRef.current = post.commentCount;
  }, [post.commentCount, isShortThread, refetch]);

  const loadedComments = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const comments = filterBlocked(loadedComments, blockedUserIds, ({ authorId }) => authorId);
  useLikeLookup([post.id, ...comments.map(({ id }) => id)]);
  return {
    items: groupComments(comments),
    authorIds: comments.flatMap(({ authorId }) => authorId ?? []),
    query,
  };
}

/** Resolves with the comment's id. Sending the same text again after a failure reuses the id. */
export function useCreateComment(): UseMutationResult<string, Error, Omit<NewComment, 'id'>> {
  const services = useServices();
  const runCreation = useRepeatableCreation();
  return useMutation({
    mutationFn: (fields) =>
      runCreation({ body: fields.body, repliedId: fields.repliedComment?.id }, (id) =>
        createComment(services, { ...fields, id }),
      ),
  });
}

export function useDeleteComment(): UseMutationResult<void, Error, Comment> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (comment) => deleteComment(services, comment),
    onSuccess: (_result, comment) => {
      const removeComment = (page: CommentPage): CommentPage => ({
        ...page,
        items: page.items.filter(({ id }) => id !== comment.id),
      });
      queryClient.setQueriesData<CommentData>(
        { queryKey: getCommentsQueryKey(comment.postId) },
        (data) => data && { ...data, pages: data.pages.map(removeComment) },
      );
    },
  });
}
