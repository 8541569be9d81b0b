import { getSeoulDate } from '@onetwo/domain/common/calendar';
import type { RingDay } from '@onetwo/domain/tournaments/bout';
import { createBoutMatcher } from '@onetwo/domain/tournaments/boutSearch';
import { getDefaultRingDay } from '@onetwo/domain/tournaments/ringSchedule';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../hooks/common/useNow';
import { useTranslation } from '../../../hooks/common/useTranslation';
import type { TournamentData } from '../../../hooks/tournaments/useTournament';
import { useTournamentMenus } from '../../../hooks/tournaments/useTournamentMenus';
import { ANONYMOUS_VIEWER } from '../../../hooks/tournaments/useViewer';
import { FloatingButton } from '../../common/FloatingButton';
import { IconButton } from '../../common/IconButton';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { SearchField } from '../../common/SearchField';
import { Column, Row } from '../../common/Stack';
import { StaffHeader } from '../../common/StaffHeader';
import { StatTile } from '../../common/StatTile';
import { GUTTER, spacing } from '../../theme/tokens';
import { createBoutIndex } from '../boutIndex';
import { BoutOrderList } from '../bouts/BoutOrderList';
import { RingDayChips } from '../bouts/RingDayChips';
import { MoveBoutSheet } from './MoveBoutSheet';
import { RingsideSheet } from './RingsideSheet';
import { TournamentGate } from './TournamentGate';

function Ringside({ tournament, bouts }: TournamentData): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { showTournamentMenu, showAddMenu } = useTournamentMenus(tournament);
  const [query, setQuery] = useState('');
  const [chosenRingDay, setChosenRingDay] = useState<RingDay | null>(null);
  const [selectedBoutId, setSelectedBoutId] = useState<string | null>(null);
  const [movingBoutId, setMovingBoutId] = useState<string | null>(null);

  const index = createBoutIndex(bouts);
  const ringDay = chosenRingDay ?? getDefaultRingDay(tournament, getSeoulDate(now));
  const selectedBout = index.boutsById.get(selectedBoutId ?? '');
  const movingBout = index.boutsById.get(movingBoutId ?? '');
  const remainingCount = bouts.filter(({ result }) => result === null).length;
  const isSearching = query.trim() !== '';

  function startMove(): void {
    setMovingBoutId(selectedBoutId);
    setSelectedBoutId(null);
  }

  const header = (
    <Column gap="xs" style={styles.header}>
      <Column gap="md" style={styles.gutter}>
        {tournament.status === 'cancelled' && (
          <Notice tone="danger" message={t('tournaments.info.cancelled')} />
        )}
        <Row gap="sm">
          <StatTile
            icon="sports-mma"
            tone="info"
            label={t('tournaments.ringside.total')}
            value={bouts.length}
          />
          <StatTile
            icon="check-circle"
            label={t('tournaments.ringside.finished')}
            value={bouts.length - remainingCount}
          />
          <StatTile
            icon="pending-actions"
            tone="warning"
            label={t('tournaments.ringside.remaining')}
            value={remainingCount}
          />
        </Row>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('tournaments.filters.search')}
        />
      </Column>
      {!isSearching && (
        <RingDayChips tournament={tournament} value={ringDay} onChange={setChosenRingDay} />
      )}
    </Column>
  );

  return (
    <Screen
      header={
        <StaffHeader title={tournament.name} subtitle={t('tournaments.ringside.subtitle')}>
          <IconButton
            icon="more-horiz"
            color="onBand"
            label={t('common.actions.more')}
            onPress={showTournamentMenu}
          />
        </StaffHeader>
      }
      floatingButton={
        <FloatingButton
          showsLabel={bouts.length === 0}
          icon="add"
          label={t('tournaments.ringside.add')}
          onPress={() => showAddMenu(ringDay)}
        />
      }
    >
      <BoutOrderList
        hasFloatingButton
        tournament={tournament}
        index={index}
        ringDay={ringDay}
        now={now}
        viewer={ANONYMOUS_VIEWER}
        isMatch={isSearching ? createBoutMatcher(query) : null}
        header={header}
        onSelectBout={setSelectedBoutId}
      />
      {selectedBout && (
        <RingsideSheet
          tournamentId={tournament.id}
          index={index}
          bout={selectedBout}
          onMove={startMove}
          onClose={() => setSelectedBoutId(null)}
        />
      )}
      {movingBout && (
        <MoveBoutSheet
          tournament={tournament}
          bouts={bouts}
          bout={movingBout}
          onClose={() => setMovingBoutId(null)}
        />
      )}
    </Screen>
  );
}

/** The operator's screen of one tournament: its bouts, their results and every editor. */
export function RingsideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TournamentGate title={t('tournaments.operator.title')}>
      {(data) => <Ringside {...data} />}
    </TournamentGate>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  gutter: { paddingHorizontal: GUTTER },
});
