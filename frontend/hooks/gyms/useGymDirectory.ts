import type { Gym } from '@onetwo/domain/gyms/gym';
import {
  hashKey,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { createQueryPersister } from '../../lib/database/queryCache';
import { syncGymDirectory, type GymDirectory } from '../../services/gyms/directory';
import { useServices } from '../common/useServices';

export const GYM_DIRECTORY_QUERY_KEY = ['gymDirectory'];

function selectGyms(directory: GymDirectory): Gym[] {
  return directory.gyms;
}

/** Every gym, in Korean name order. Its first use on a device reads them all; later, changes. */
export function useGymDirectory({ isEnabled = true }: { isEnabled?: boolean } = {}): UseQueryResult<
  Gym[]
> {
  const services = useServices();
  return useQuery({
    queryKey: GYM_DIRECTORY_QUERY_KEY,
    queryFn: ({ client, queryKey }) => syncGymDirectory(services, client.getQueryData(queryKey)),
    enabled: isEnabled,
    select: selectGyms,
    // The directory is public, so every account on the device shares the guest's copy.
    persister: createQueryPersister(services.databases, null).persisterFn,
    structuralSharing: false,
  });
}

/** Loads the device's copy of the directory before a screen needs it. It makes no request. */
export function useGymDirectoryRestore(): void {
  const { databases } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.setQueryDefaults(GYM_DIRECTORY_QUERY_KEY, { gcTime: Infinity });
    const persister = createQueryPersister(databases, null);
    void persister.retrieveQuery(hashKey(GYM_DIRECTORY_QUERY_KEY), ({ state }) => {
      // An update that returns undefined leaves the query as it is.
      queryClient.setQueryData(
        GYM_DIRECTORY_QUERY_KEY,
        (directory) => (directory === undefined ? state.data : undefined),
        { updatedAt: state.dataUpdatedAt },
      );
    });
  }, [databases, queryClient]);
}

/** Looks in the directory if it is in memory, without loading it. */
export function findDirectoryGym(queryClient: QueryClient, gymId: string | null): Gym | undefined {
  const directory = queryClient.getQueryData<GymDirectory>(GYM_DIRECTORY_QUERY_KEY);
  return directory?.gyms.find((gym) => gym.id === gymId);
}
