import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchCurrentTournaments,
  fetchMonthTournaments,
  fetchRecentTournaments,
} from '../../services/tournaments/tournaments';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';

export const TOURNAMENT_LISTS_QUERY_KEY = ['tournaments'];

interface TournamentsOptions {
  /** An earlier month, as `YYYY-MM`. By default, this month and everything after it. */
  pastMonth?: string | null;
  isEnabled?: boolean;
}

export function useTournaments({
  pastMonth = null,
  isEnabled = true,
}: TournamentsOptions): UseQueryResult<Tournament[]> {
  const services = useServices();
  return useQuery({
    queryKey: [...TOURNAMENT_LISTS_QUERY_KEY, pastMonth ?? 'current'],
    queryFn: () =>
      pastMonth ? fetchMonthTournaments(services, pastMonth) : fetchCurrentTournaments(services),
    persister: useQueryPersister().persisterFn,
    enabled: isEnabled,
  });
}

/** The latest tournaments, past and future, for the operator's list. */
export function useRecentTournaments(): UseQueryResult<Tournament[]> {
  const services = useServices();
  return useQuery({
    queryKey: [...TOURNAMENT_LISTS_QUERY_KEY, 'recent'],
    queryFn: () => fetchRecentTournaments(services),
  });
}
