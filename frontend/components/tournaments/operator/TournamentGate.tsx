import type { ReactElement } from 'react';
import { useTournament, type TournamentData } from '../../../hooks/tournaments/useTournament';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { StaffHeader } from '../../common/StaffHeader';
import { TournamentSkeleton } from '../TournamentSkeleton';

interface TournamentGateProps {
  tournamentId: string;
  /** The header's title while there is no tournament to show. */
  title: string;
  children: (data: TournamentData) => ReactElement;
}

/** Renders an operator's screen once its tournament has loaded, and the reason until then. */
export function TournamentGate({
  tournamentId,
  title,
  children,
}: TournamentGateProps): ReactElement {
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
