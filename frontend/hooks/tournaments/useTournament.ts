import { idSchema } from '@onetwo/domain/common/document';
import type { Bout } from '@onetwo/domain/tournaments/bout';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { UseQueryResult } from '@tanstack/react-query';
import { watchBouts, watchTournament } from '../../services/tournaments/tournaments';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';

export interface TournamentData {
  tournament: Tournament;
  bouts: Bout[];
}

interface TournamentQuery extends Pick<UseQueryResult, 'error' | 'fetchStatus'> {
  /** Null if the tournament does not exist. */
  data: TournamentData | null | undefined;
  refetch: () => Promise<unknown>;
}

/** A tournament with its bouts: live, and cached for a hall without a signal. */
export function useTournament(tournamentId: string): TournamentQuery {
  const services = useServices();
  const isValidId = idSchema.safeParse(tournamentId).success;
  const tournamentQuery = useLiveQuery({
    queryKey: ['tournament', tournamentId],
    subscribe: isValidId ? watchTournament(services, tournamentId) : null,
    isPersisted: true,
  });
  const boutsQuery = useLiveQuery({
    queryKey: ['bouts', tournamentId],
    subscribe: isValidId ? watchBouts(services, tournamentId) : null,
    isPersisted: true,
  });
  const tournament = isValidId ? tournamentQuery.data : null;
  const bouts = boutsQuery.data;
  const { error, fetchStatus } = tournament === undefined ? tournamentQuery : boutsQuery;
  return {
    data: tournament && bouts && { tournament, bouts },
    error,
    fetchStatus,
    refetch: () => Promise.all([tournamentQuery.refetch(), boutsQuery.refetch()]),
  };
}
