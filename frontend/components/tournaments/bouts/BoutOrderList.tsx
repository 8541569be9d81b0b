import { compareBouts, type Bout, type RingDay } from '@onetwo/domain/tournaments/bout';
import { findBoutInProgress, listRingBouts } from '@onetwo/domain/tournaments/ringSchedule';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { Viewer } from '@onetwo/domain/tournaments/viewer';
import { useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { List } from '../../common/List';
import type { BoutIndex } from '../boutIndex';
import { formatCornerName } from '../boutLabels';
import { BoutRow } from './BoutRow';
import { InProgressMarker } from './InProgressMarker';
import { NoMatchState } from './NoMatchState';

/** The finished bouts that stay in view above the one in progress. */
const RECENT_RESULT_COUNT = 1;

export interface BoutListProps extends Pick<ScrollViewProps, 'onScroll'> {
  index: BoutIndex;
  viewer: Viewer;
  /** A search or the gym filter, which covers every ring and day. */
  isMatch: ((bout: Bout) => boolean) | null;
  header: ReactElement;
  onSelectBout: (boutId: string) => void;
}

interface BoutOrderListProps extends BoutListProps {
  tournament: Tournament;
  ringDay: RingDay;
  now: number;
  hasFloatingButton?: boolean;
}

type Item = Bout | 'earlierBouts' | 'inProgress';

export function BoutOrderList({
  tournament,
  index,
  ringDay,
  now,
  viewer,
  isMatch,
  header,
  onSelectBout,
  ...listProps
}: BoutOrderListProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  // The hidden bouts follow the results until the user scrolls, after which no row may shift.
  const [hiddenLimits, setHiddenLimits] = useState<Record<string, number>>({});
  const ringDayKey = `${ringDay.date}|${ringDay.ring}`;
  const bouts = isMatch
    ? index.bouts.filter(isMatch).sort(compareBouts)
    : listRingBouts(index.bouts, ringDay);
  const currentBout = isMatch ? null : findBoutInProgress(tournament, bouts, now);
  const currentIndex = currentBout ? bouts.indexOf(currentBout) : 0;
  const hiddenCount = Math.min(
    Math.max(0, currentIndex - RECENT_RESULT_COUNT),
    hiddenLimits[ringDayKey] ?? Infinity,
  );
  const items: Item[] = [
    ...(hiddenCount > 0 ? (['earlierBouts'] as const) : []),
    ...bouts
      .slice(hiddenCount)
      .flatMap((bout): Item[] => (bout === currentBout ? ['inProgress', bout] : [bout])),
  ];
  const showsDates = isMatch !== null && tournament.startDate !== tournament.endDate;

  function limitHiddenCount(limit: number): void {
    if (currentBout) setHiddenLimits({ ...hiddenLimits, [ringDayKey]: limit });
  }

  function renderItem({ item }: { item: Item }): ReactElement {
    if (item === 'inProgress') return <InProgressMarker />;
    if (item === 'earlierBouts') {
      return (
        <Button
          variant="ghost"
          size="small"
          icon="unfold-more"
          label={t('tournaments.bouts.showEarlier', { count: hiddenCount })}
          onPress={() => limitHiddenCount(0)}
        />
      );
    }
    return (
      <BoutRow
        bout={item}
        redName={formatCornerName(t, item, 'red', index.boutsById)}
        blueName={formatCornerName(t, item, 'blue', index.boutsById)}
        roundSize={index.roundSizes.get(item.id)}
        dateLabel={showsDates ? formatShortDate(item.date) : undefined}
        viewer={viewer}
        onPress={onSelectBout}
      />
    );
  }

  return (
    <List
      {...listProps}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : `bout-${item.id}`)}
      getItemType={(item) => (typeof item === 'string' ? item : 'bout')}
      renderItem={renderItem}
      onScrollBeginDrag={() => limitHiddenCount(hiddenCount)}
      hasSearchHeader
      ListHeaderComponent={header}
      ListEmptyComponent={
        isMatch ? (
          <NoMatchState />
        ) : (
          <EmptyState
            icon="format-list-numbered"
            title={t('tournaments.bouts.empty.title')}
            message={t('tournaments.bouts.empty.message')}
          />
        )
      }
    />
  );
}
