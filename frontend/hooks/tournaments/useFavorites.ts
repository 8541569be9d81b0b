import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { waitForNextFrame } from '../../lib/waitForNextFrame';
import { fetchFavoriteIds, saveFavorite } from '../../services/tournaments/favorites';
import { useUid } from '../account/useSession';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

const NO_FAVORITES: string[] = [];

function getFavoritesQueryKey(uid: string | null): QueryKey {
  return ['favoriteTournamentIds', uid];
}

/** Undefined while a member's favourites are not known yet. A guest has none. */
export function useFavoriteIds(): string[] | undefined {
  const services = useServices();
  const uid = useUid();
  const { data } = useQuery({
    queryKey: getFavoritesQueryKey(uid),
    queryFn: uid ? () => fetchFavoriteIds(services, uid) : skipToken,
    persister: useQueryPersister().persisterFn,
  });
  return uid ? data : NO_FAVORITES;
}

interface FavoriteChange {
  uid: string;
  tournamentId: string;
  isFavorite: boolean;
}

/** Returns a function that shows the change at once, and reverts it if the write fails. */
export function useSaveFavorite(
  onSaved: (change: FavoriteChange) => unknown,
): (change: FavoriteChange) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const persister = useQueryPersister();

  function showChange({ uid, tournamentId, isFavorite }: FavoriteChange): void {
    queryClient.setQueryData<string[]>(getFavoritesQueryKey(uid), (ids = []) => [
      ...ids.filter((id) => id !== tournamentId),
      ...(isFavorite ? [tournamentId] : []),
    ]);
  }

  return useMutation({
    mutationFn: ({ uid, tournamentId, isFavorite }: FavoriteChange) =>
      saveFavorite(services, uid, tournamentId, isFavorite),
    onMutate: async (change) => {
      const queryKey = getFavoritesQueryKey(change.uid);
      const wasLoaded = queryClient.getQueryData(queryKey) !== undefined;
      await queryClient.cancelQueries({ queryKey });
      showChange(change);
      await waitForNextFrame();
      return { wasLoaded };
    },
    onSuccess: (_data, change) => void onSaved(change),
    onError: (_error, change) => showChange({ ...change, isFavorite: !change.isFavorite }),
    onSettled: (_data, _error, { uid }, context) => {
      const queryKey = getFavoritesQueryKey(uid);
      // A star that completes a sign-in comes before the member's other favourites have loaded.
      if (context?.wasLoaded) void persister.persistQueryByKey(queryKey, queryClient);
      else void queryClient.invalidateQueries({ queryKey });
    },
  }).mutate;
}
