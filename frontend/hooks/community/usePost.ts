import { idSchema } from '@onetwo/domain/common/document';
import type { Post } from '@onetwo/domain/community/post';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { watchMissingDocument } from '../../services/common/documents';
import { deletePost, fetchPostVideoId, watchPost } from '../../services/community/posts';
import { useUid } from '../account/useSession';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';
import { getPostQueryKey, refreshPostLists, updateListedPost } from './postCache';

/** A live post, which also keeps its rows current. `data` is null if it cannot be shown. */
export function usePost(postId: string): UseQueryResult<Post | null> {
  const services = useServices();
  const queryClient = useQueryClient();
  const isValidId = idSchema.safeParse(postId).success;
  const query = useLiveQuery<Post | null>({
    queryKey: getPostQueryKey(postId),
    subscribe: isValidId ? watchPost(services, postId) : watchMissingDocument,
    isPersisted: true,
  });

  const post = query.data;
  useEffect(() => {
    if (post !== undefined) updateListedPost(queryClient, postId, post);
  }, [queryClient, postId, post]);

  return query;
}

/** Never cached: the author can turn on tournament mode at any time. `data` is then null. */
export function usePostVideoId({ id, hasVideo, revision }: Post): UseQueryResult<string | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['postVideo', useUid(), id, revision],
    queryFn: () => (hasVideo ? fetchPostVideoId(services, id) : null),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useDeletePost(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (postId) => deletePost(services, postId),
    onSuccess: (_result, postId) => {
      updateListedPost(queryClient, postId, null);
      // The refetch also replaces the lists in SQLite.
      void refreshPostLists(queryClient);
    },
  });
}
