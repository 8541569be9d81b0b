import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasRole } from '../../../hooks/account/useSession';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useTournament } from '../../../hooks/tournaments/useTournament';
import { BackHeader } from '../../common/BackHeader';
import { IconButton } from '../../common/IconButton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { FavoriteButton } from '../FavoriteButton';
import { formatDateRange } from '../formatDateRange';
import { TournamentSkeleton } from '../TournamentSkeleton';
import { TournamentContent } from './TournamentContent';

export function TournamentScreen({ tournamentId }: { tournamentId: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const isOperator = useHasRole('operator');
  const query = useTournament(tournamentId);
  const tournament = query.data?.tournament;
  return (
    <Screen
      header={
        <BackHeader
          title={tournament?.name ?? t('tournaments.title')}
          subtitle={tournament && `${formatDateRange(formatter, tournament)} · ${tournament.venue}`}
        >
          {tournament && isOperator && (
            <IconButton
              icon="edit-note"
              label={t('tournaments.operator.title')}
              onPress={() => router.push(`/operator/tournaments/${tournamentId}`)}
            />
          )}
          {tournament && <FavoriteButton tournament={tournament} />}
        </BackHeader>
      }
    >
      <QueryView query={query} skeleton={<TournamentSkeleton />}>
        {(data) => <TournamentContent {...data} />}
      </QueryView>
    </Screen>
  );
}
