import type { Viewer } from '@onetwo/domain/tournaments/viewer';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { fetchClaimedEntrantId, saveClaim } from '../../services/tournaments/claims';
import { useOwnProfile } from '../account/useSession';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

export const ANONYMOUS_VIEWER: Viewer = { uid: null, claimedEntrantId: null, gymIds: [] };

function getClaimQueryKey(uid: string | undefined, tournamentId: string): QueryKey {
  return ['boutClaim', uid, tournamentId];
}

export function useViewer(tournamentId: string): Viewer {
  const services = useServices();
  const profile = useOwnProfile();
  const { data: claimedEntrantId = null } = useQuery({
    queryKey: getClaimQueryKey(profile?.id, tournamentId),
    queryFn: profile ? () => fetchClaimedEntrantId(services, profile.id, tournamentId) : skipToken,
    persister: useQueryPersister().persisterFn,
  });
  return profile ? { uid: profile.id, claimedEntrantId, gymIds: profile.gymIds } : ANONYMOUS_VIEWER;
}

/** An `entrantId` of null withdraws the claim. */
export function useSaveClaim(
  tournamentId: string,
): UseMutationResult<void, Error, { uid: string; entrantId: string | null }> {
  const services = useServices();
  const queryClient = useQueryClient();
  const persister = useQueryPersister();
  return useMutation({
    mutationFn: async ({ uid, entrantId }) => {
      const queryKey = getClaimQueryKey(uid, tournamentId);
      await saveClaim(services, uid, tournamentId, entrantId);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, entrantId);
      await persister.persistQueryByKey(queryKey, queryClient);
    },
  });
}
