import type { Profile } from '@onetwo/domain/account/profile';
import { MINUTE_MS } from '@onetwo/domain/common/durations';
import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchProfile } from '../../services/account/profiles';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

const PROFILE_STALE_TIME_MS = 10 * MINUTE_MS;

export function getProfileQueryKey(uid: string | null): QueryKey {
  return ['profile', uid];
}

/** The one cached lookup of a member by uid. `data` is null if the account no longer exists. */
export function useProfile(uid: string | null): UseQueryResult<Profile | null> {
  const services = useServices();
  return useQuery({
    queryKey: getProfileQueryKey(uid),
    queryFn: uid === null ? skipToken : () => fetchProfile(services, uid),
    persister: useQueryPersister().persisterFn,
    staleTime: PROFILE_STALE_TIME_MS,
  });
}
