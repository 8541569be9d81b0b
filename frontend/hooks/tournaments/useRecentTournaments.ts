import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchRecentTournaments } from '../../services/tournaments/tournaments';
import { useServices } from '../common/useServices';
import { TOURNAMENT_LISTS_QUERY_KEY } from './useTournaments';

/** The latest tournaments, past and future, for the operator's list. */
export function useRecentTournaments(): UseQueryResult<Tournament[]> {
  const services = useServices();
  return useQuery({
    queryKey: [...TOURNAMENT_LISTS_QUERY_KEY, 'recent'],
    queryFn: () => fetchRecentTournaments(services),
  });
}
