import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTournament, type TournamentData } from '../../../hooks/tournaments/useTournament';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { StaffHeader } from '../../common/StaffHeader';
import { TournamentSkeleton } from '../TournamentSkeleton';

interface TournamentGateProps {
  /** The header's title while there is no tournament to show. */
  title: string;
  children: (data: TournamentData) => ReactElement;
}

/** Renders an operator's screen once the route's tournament has loaded, and the reason until then. */
export function TournamentGate({ title, children }: TournamentGateProps): ReactElement {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  const query = useTournament(tournamentId);
  if (query.data) return children(query.data);
  return (
    <Screen header={<StaffHeader title={title} />}>
      <QueryView query={query} skeleton={<TournamentSkeleton />}>
        {children}
      </QueryView>
    </Screen>
  );
}
