import type { Profile } from '@onetwo/domain/account/profile';
import { useQueries } from '@tanstack/react-query';
import { fetchProfile } from '../../services/account/profiles';
import { useServices } from '../common/useServices';
import { getProfileQueryKey } from './useProfile';

/** The profiles of `uids` that have loaded, from the same cache as `useProfile`. */
export function useProfiles(uids: string[]): Profile[] {
  const services = useServices();
  return useQueries({
    queries: [...new Set(uids)].map((uid) => ({
      queryKey: getProfileQueryKey(uid),
      queryFn: () => fetchProfile(services, uid),
      staleTime: Infinity,
    })),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
}
