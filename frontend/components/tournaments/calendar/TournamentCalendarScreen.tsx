import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { isHeldBetween } from '@onetwo/domain/tournaments/calendarBars';
import { getTournamentPath, type Tournament } from '@onetwo/domain/tournaments/tournament';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../hooks/common/useNow';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useFavoriteIds } from '../../../hooks/tournaments/useFavorites';
import { useTournaments } from '../../../hooks/tournaments/useTournaments';
import { getSeoulMonth } from '../../../services/tournaments/tournaments';
import { EmptyState } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { List } from '../../common/List';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { SectionHeader } from '../../common/SectionHeader';
import { TabHeader } from '../../common/TabHeader';
import { spacing } from '../../theme/tokens';
import { FavoriteButton } from '../FavoriteButton';
import { TournamentCard } from '../TournamentCard';
import { MonthCalendar } from './MonthCalendar';

const NO_TOURNAMENTS: Tournament[] = [];

type Section = 'thisMonth' | 'later' | 'finished';

/** Lists the month's coming tournaments first, then later ones, then its finished ones. */
function listItems(
  tournaments: Tournament[],
  month: string,
  today: string,
): (Tournament | Section)[] {
  const lastDate = `${month}-31`;
  const inMonth = tournaments.filter((tournament) =>
    isHeldBetween(tournament, `${month}-01`, lastDate),
  );
  const showsLater = today <= lastDate;
  const sections: [Section, Tournament[]][] = [
    ['thisMonth', inMonth.filter(({ endDate }) => endDate >= today)],
    ['later', tournaments.filter(({ startDate }) => showsLater && startDate > lastDate)],
    ['finished', inMonth.filter(({ endDate }) => endDate < today)],
  ];
  return sections.flatMap(([section, items]) => (items.length > 0 ? [section, ...items] : []));
}

function openTournament({ id }: Tournament): void {
  router.push(getTournamentPath(id));
}

export function TournamentCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = getSeoulDate(now);
  const currentMonth = getSeoulMonth(now);
  const [month, setMonth] = useState(currentMonth);
  const [isStarredOnly, setIsStarredOnly] = useState(false);
  const favoriteIds = useFavoriteIds();
  const query = useTournaments({ pastMonth: month < currentMonth ? month : null });
  const allTournaments = query.data ?? NO_TOURNAMENTS;
  const tournaments = isStarredOnly
    ? allTournaments.filter(({ id }) => favoriteIds?.includes(id))
    : allTournaments;

  function showAll(): void {
    setMonth(currentMonth);
    setIsStarredOnly(false);
  }

  const emptyKey = isStarredOnly ? 'noFavorites' : 'empty';
  const isFiltered = isStarredOnly || month !== currentMonth;
  return (
    <Screen
      isTab
      header={
        <TabHeader title={t('tournaments.title')}>
          <IconButton
            icon={isStarredOnly ? 'star' : 'star-border'}
            variant={isStarredOnly ? 'filled' : 'plain'}
            label={t('tournaments.calendar.favorites')}
            isSelected={isStarredOnly}
            onPress={() => setIsStarredOnly(!isStarredOnly)}
          />
        </TabHeader>
      }
    >
      <List
        hasGutter
        gap="sm"
        data={listItems(tournaments, month, today)}
        keyExtractor={(item) => (typeof item === 'string' ? item : `tournament-${item.id}`)}
        getItemType={(item) => typeof item}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <MonthCalendar
            month={month}
            today={today}
            tournaments={tournaments}
            onChangeMonth={setMonth}
            onOpen={openTournament}
          />
        }
        ListEmptyComponent={
          <View style={styles.section}>
            <QueryView
              query={query}
              skeleton={<ListSkeleton rowCount={3} variant="card" hasGutter={false} />}
            >
              {() => (
                <EmptyState
                  icon={isStarredOnly ? 'star-border' : 'event-busy'}
                  title={t(`tournaments.calendar.${emptyKey}.title`)}
                  message={t(`tournaments.calendar.${emptyKey}.message`)}
                  action={
                    isFiltered
                      ? { label: t('tournaments.calendar.showAll'), onPress: showAll }
                      : undefined
                  }
                />
              )}
            </QueryView>
          </View>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <View style={styles.section}>
              <SectionHeader title={t(`tournaments.calendar.${item}`)} />
            </View>
          ) : (
            <TournamentCard
              tournament={item}
              now={now}
              onPress={() => openTournament(item)}
              action={<FavoriteButton tournament={item} />}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg },
});
