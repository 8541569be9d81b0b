import { getSeoulDate } from '@onetwo/domain/common/calendar';
import type { Bout, RingDay } from '@onetwo/domain/tournaments/bout';
import { createBoutMatcher } from '@onetwo/domain/tournaments/boutSearch';
import { getDefaultRingDay, isBoutPending } from '@onetwo/domain/tournaments/ringSchedule';
import { isGymBout, listOwnBouts } from '@onetwo/domain/tournaments/viewer';
import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useIsFirstFrame } from '../../../hooks/common/useIsFirstFrame';
import { useNow } from '../../../hooks/common/useNow';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useNotificationPermission } from '../../../hooks/notifications/useNotificationPermission';
import type { TournamentData } from '../../../hooks/tournaments/useTournament';
import { useSaveClaim, useViewer } from '../../../hooks/tournaments/useViewer';
import { requireMember } from '../../../store/signInPromptStore';
import { Chip } from '../../common/Chip';
import { Notice } from '../../common/Notice';
import { SearchField } from '../../common/SearchField';
import { Segments } from '../../common/Segments';
import { Column, Row } from '../../common/Stack';
import { GUTTER, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { createBoutIndex } from '../boutIndex';
import { BoutOrderList } from '../bouts/BoutOrderList';
import { RingDayChips } from '../bouts/RingDayChips';
import { BracketList } from '../brackets/BracketList';
import { BoutSheet } from './BoutSheet';
import { OwnBoutBar } from './OwnBoutBar';
import { OwnBoutSection } from './OwnBoutSection';
import { TournamentInfo } from './TournamentInfo';

const SEGMENTS = ['bouts', 'brackets', 'info'] as const;
type Segment = (typeof SEGMENTS)[number];

/** The scroll offset at which the figures of the viewer's card have left the screen. */
const PINNED_BAR_OFFSET = 130;

export function TournamentContent({ tournament, bouts }: TournamentData): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const now = useNow();
  const viewer = useViewer(tournament.id);
  const saveClaim = useSaveClaim(tournament.id);
  const { requestPermission } = useNotificationPermission();
  const [segment, setSegment] = useState<Segment>(bouts.length > 0 ? 'bouts' : 'info');
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [isGymOnly, setIsGymOnly] = useState(false);
  const [chosenRingDay, setChosenRingDay] = useState<RingDay | null>(null);
  const [selectedBoutId, setSelectedBoutId] = useState<string | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const isFirstFrame = useIsFirstFrame();

  const today = getSeoulDate(now);
  const index = createBoutIndex(bouts);
  const ownBouts = listOwnBouts(bouts, viewer);
  const nextBout = ownBouts.find((bout) => isBoutPending(tournament, bout, today));
  const ringDay =
    chosenRingDay ?? nextBout ?? ownBouts.at(-1) ?? getDefaultRingDay(tournament, today);
  const selectedBout = index.boutsById.get(selectedBoutId ?? '');
  const matchesQuery = createBoutMatcher(query);
  const isMatch =
    query.trim() === '' && !isGymOnly
      ? null
      : (bout: Bout) => matchesQuery(bout) && (!isGymOnly || isGymBout(bout, viewer));
  // The cards above the search field make way, so that the matches fit above the keyboard.
  const isSearching = isSearchFocused || query !== '';
  const showsClaimHint =
    ownBouts.length === 0 && bouts.some((bout) => isBoutPending(tournament, bout, today));

  function selectSegment(nextSegment: Segment): void {
    setSegment(nextSegment);
    setIsScrolled(false);
    setIsSearchFocused(false);
  }

  function claimEntrant(entrantId: string | null): void {
    setSelectedBoutId(null);
    setChosenRingDay(null);
    setQuery('');
    requireMember((uid) =>
      saveClaim.mutate({ uid, entrantId }, { onSuccess: () => entrantId && requestPermission() }),
    );
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(nativeEvent.contentOffset.y > PINNED_BAR_OFFSET);
  }

  const ownBoutSection = (
    <OwnBoutSection
      tournament={tournament}
      index={index}
      viewer={viewer}
      ownBouts={ownBouts}
      nextBout={nextBout}
      now={now}
      onSelectBout={setSelectedBoutId}
    />
  );
  // A boxer opens this screen for their own bout, so the list follows it in a background render.
  if (isFirstFrame && nextBout)
    return (
      <View aria-busy style={[styles.header, styles.gutter]}>
        {ownBoutSection}
      </View>
    );

  const header = (
    <Column gap="xs" style={styles.header}>
      <Column gap="sm" style={styles.gutter}>
        {tournament.status === 'cancelled' && (
          <Notice tone="danger" message={t('tournaments.info.cancelled')} />
        )}
        {!isSearching && ownBoutSection}
        {showsClaimHint && !isSearching && (
          <Notice tone="primary" icon="sports-mma" message={t('tournaments.claim.hint')} />
        )}
        <Segments
          options={SEGMENTS.map((value) => ({ value, label: t(`tournaments.segments.${value}`) }))}
          value={segment}
          onChange={selectSegment}
        />
        {segment !== 'info' && bouts.length > 0 && (
          <Row gap="sm">
            <SearchField
              value={query}
              onChangeText={setQuery}
              onFocus={() => setIsSearchFocused(true)}
              onBlur={() => setIsSearchFocused(false)}
              placeholder={t(isCompact ? 'common.actions.search' : 'tournaments.filters.search')}
              style={styles.fill}
            />
            {viewer.gymIds.length > 0 && (
              <Chip
                size="small"
                icon={isCompact ? undefined : 'shield'}
                label={t('tournaments.filters.ownGym')}
                isSelected={isGymOnly}
                onPress={() => setIsGymOnly(!isGymOnly)}
              />
            )}
          </Row>
        )}
      </Column>
      {segment === 'bouts' && !isMatch && bouts.length > 0 && (
        <RingDayChips tournament={tournament} value={ringDay} onChange={setChosenRingDay} />
      )}
    </Column>
  );
  const listProps = {
    index,
    viewer,
    isMatch,
    header,
    onSelectBout: setSelectedBoutId,
    onScroll: handleScroll,
  };

  return (
    <View style={styles.fill}>
      {segment === 'bouts' && (
        <BoutOrderList {...listProps} tournament={tournament} ringDay={ringDay} now={now} />
      )}
      {segment === 'brackets' && <BracketList {...listProps} />}
      {segment === 'info' && (
        <ScrollView>
          {header}
          <TournamentInfo tournament={tournament} now={now} />
        </ScrollView>
      )}
      {nextBout && isScrolled && (
        <OwnBoutBar
          tournament={tournament}
          bouts={bouts}
          bout={nextBout}
          now={now}
          onPress={() => setSelectedBoutId(nextBout.id)}
        />
      )}
      {selectedBout && (
        <BoutSheet
          tournament={tournament}
          index={index}
          bout={selectedBout}
          viewer={viewer}
          now={now}
          onClaim={claimEntrant}
          onClose={() => setSelectedBoutId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingVertical: spacing.xs },
  gutter: { paddingHorizontal: GUTTER },
});
