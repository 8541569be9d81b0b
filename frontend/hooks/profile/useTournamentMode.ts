import { getTournamentModeEndDate } from '@onetwo/domain/profile/tournamentMode';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { fetchTournamentMode, saveTournamentMode } from '../../services/profile/tournamentMode';
import { useUid } from '../account/useSession';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

function getTournamentModeQueryKey(uid: string | null): QueryKey {
  return ['tournamentMode', uid];
}

interface TournamentModeState {
  isEnabled: boolean;
  /** The last Seoul date on which videos are hidden. Null while the mode is off. */
  endDate: string | null;
}

/** The signed-in member's own tournament mode. It is off for a guest. */
export function useTournamentMode(): TournamentModeState {
  const services = useServices();
  const uid = useUid();
  const { data: endDate = null } = useQuery({
    queryKey: getTournamentModeQueryKey(uid),
    queryFn: uid ? () => fetchTournamentMode(services, uid) : skipToken,
    persister: useQueryPersister().persisterFn,
    select: (mode) => getTournamentModeEndDate(mode, Date.now()),
  });
  return { isEnabled: endDate !== null, endDate };
}

/** An `endDate` of null turns the mode off. */
export function useSaveTournamentMode(): UseMutationResult<
  void,
  Error,
  { uid: string; endDate: string | null }
> {
  const services = useServices();
  const queryClient = useQueryClient();
  const persister = useQueryPersister();
  return useMutation({
    mutationFn: async ({ uid, endDate }) => {
      const queryKey = getTournamentModeQueryKey(uid);
      queryClient.setQueryData(queryKey, await saveTournamentMode(services, uid, endDate));
      await persister.persistQueryByKey(queryKey, queryClient);
    },
  });
}
