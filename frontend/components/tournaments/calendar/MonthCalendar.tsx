import { getMonthWeeks } from '@onetwo/domain/common/monthGrid';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { showActionSheet } from '../../../store/dialogStore';
import { MonthSwitcher } from '../../common/MonthSwitcher';
import { WeekdayHeader } from '../../common/WeekdayHeader';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, spacing } from '../../theme/tokens';
import { CalendarWeek } from './CalendarWeek';

interface MonthCalendarProps {
  month: string;
  today: string;
  tournaments: Tournament[];
  onChangeMonth: (month: string) => void;
  onOpen: (tournament: Tournament) => void;
}

export function MonthCalendar({
  month,
  today,
  tournaments,
  onChangeMonth,
  onOpen,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();

  function selectDay(dayTournaments: Tournament[]): void {
    const [first, second] = dayTournaments;
    if (first && !second) {
      onOpen(first);
      return;
    }
    showActionSheet({
      actions: dayTournaments.map((tournament) => ({
        label: tournament.name,
        icon: 'emoji-events',
        onPress: () => onOpen(tournament),
      })),
    });
  }

  return (
    <View style={styles.calendar}>
      <MonthSwitcher month={month} onChange={onChangeMonth} />
      <WeekdayHeader />
      {getMonthWeeks(month).map((week) => (
        <CalendarWeek
          key={week[0]}
          week={week}
          month={month}
          today={today}
          tournaments={tournaments}
          onSelectDay={selectDay}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // From edge to edge, so that seven touch targets fit on the narrowest phone.
  calendar: {
    marginHorizontal: -GUTTER,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
