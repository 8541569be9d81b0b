import type { Block } from '@onetwo/domain/moderation/block';
import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchFirstValue } from '../../services/common/documents';
import { watchBlocks } from '../../services/moderation/blocks';
import { useUid } from '../account/useSession';
import { useLiveQuery } from '../common/useLiveQuery';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

function getBlocksQueryKey(uid: string | null): QueryKey {
  return ['blocks', uid];
}

/** Keeps the block list current. The root layout mounts it once, so screens cost no reads. */
export function useBlockSync(): void {
  const services = useServices();
  const uid = useUid();
  useLiveQuery({
    queryKey: getBlocksQueryKey(uid),
    subscribe: uid === null ? null : watchBlocks(services, uid),
    isPersisted: true,
  });
}

/** The member's blocks in both directions, from the cache that `useBlockSync` maintains. */
export function useBlocks(): UseQueryResult<Block[]> {
  const services = useServices();
  const uid = useUid();
  return useQuery({
    queryKey: getBlocksQueryKey(uid),
    queryFn: uid === null ? skipToken : () => fetchFirstValue(watchBlocks(services, uid)),
    persister: useQueryPersister().persisterFn,
    staleTime: Infinity,
  });
}
