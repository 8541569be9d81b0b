import { MINUTE_MS } from '@onetwo/domain/common/durations';
import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchFollowingIds } from '../../services/profile/follows';
import { useOwnProfile } from '../account/useSession';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

const FOLLOWING_STALE_TIME_MS = 30 * MINUTE_MS;

export function getFollowingIdsQueryKey(uid: string | null): QueryKey {
  return ['followingIds', uid];
}

/** The ids of everyone whom the signed-in member follows, cached in SQLite. Idle for a guest. */
export function useFollowingIds(): UseQueryResult<string[]> {
  const services = useServices();
  const profile = useOwnProfile();
  return useQuery({
    queryKey: getFollowingIdsQueryKey(profile?.id ?? null),
    queryFn: profile ? () => fetchFollowingIds(services, profile.id) : skipToken,
    persister: useQueryPersister().persisterFn,
    // The live count differs after a change elsewhere: another device, a block, a removed follower.
    staleTime: ({ state }) =>
      state.data?.length === profile?.followingCount ? FOLLOWING_STALE_TIME_MS : 0,
  });
}
