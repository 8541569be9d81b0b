import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { getTournamentPhase, type Tournament } from '@onetwo/domain/tournaments/tournament';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/common/useNow';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useRecentTournaments } from '../../../hooks/tournaments/useTournaments';
import { EmptyState } from '../../common/EmptyState';
import { FloatingButton } from '../../common/FloatingButton';
import { List } from '../../common/List';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { Segments } from '../../common/Segments';
import { StaffHeader } from '../../common/StaffHeader';
import { spacing } from '../../theme/tokens';
import { TournamentCard } from '../TournamentCard';

const GROUPS = ['active', 'finished', 'cancelled'] as const;
type Group = (typeof GROUPS)[number];

export function OperatorTournamentsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useRecentTournaments();
  const [group, setGroup] = useState<Group>('active');

  function listGroup(tournaments: Tournament[], listedGroup: Group): Tournament[] {
    const members = tournaments.filter((tournament) => {
      const phase = getTournamentPhase(tournament, getSeoulDate(now));
      return listedGroup === (phase === 'live' || phase === 'upcoming' ? 'active' : phase);
    });
    return listedGroup === 'active' ? members : members.reverse();
  }

  return (
    <Screen
      header={
        <StaffHeader
          title={t('tournaments.operator.title')}
          subtitle={t('tournaments.operator.subtitle')}
        />
      }
      floatingButton={
        <FloatingButton
          showsLabel
          icon="add"
          label={t('tournaments.form.createTitle')}
          onPress={() => router.push('/operator/tournaments/edit')}
        />
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={5} variant="card" />}>
        {(tournaments) => (
          <List
            hasGutter
            hasFloatingButton
            gap="sm"
            data={listGroup(tournaments, group)}
            keyExtractor={({ id }) => id}
            onRefresh={query.refetch}
            ListHeaderComponent={
              <Segments
                value={group}
                onChange={setGroup}
                style={styles.segments}
                options={GROUPS.map((value) => ({
                  value,
                  label: t(`tournaments.operator.groups.${value}`),
                  count: listGroup(tournaments, value).length,
                }))}
              />
            }
            ListEmptyComponent={
              <EmptyState
                icon="emoji-events"
                title={t('tournaments.operator.empty.title')}
                message={t('tournaments.operator.empty.message')}
              />
            }
            renderItem={({ item }) => (
              <TournamentCard
                tournament={item}
                now={now}
                onPress={() => router.push(`/operator/tournaments/${item.id}`)}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { marginVertical: spacing.md } });
