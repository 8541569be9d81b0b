import { getCalendarBars, isHeldBetween } from '@onetwo/domain/tournaments/calendarBars';
import { getTournamentPhase, type Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { PHASE_COLORS } from '../phaseColors';

const DAY_SIZE = 26;
const LANE_HEIGHT = 18;
/** A bar has room for a few characters, which "제12회" or "2027" would use up. */
const EDITION_PREFIX = /^(\d{4}년?\s+)?(제\s?\d+회\s+)?/;

/** One word of `name` for each day that the bar spans. */
function formatBarLabel(name: string, columnCount: number): string {
  return name.replace(EDITION_PREFIX, '').split(' ').slice(0, columnCount).join(' ');
}

interface CalendarWeekProps {
  week: string[];
  month: string;
  today: string;
  tournaments: Tournament[];
  onSelectDay: (tournaments: Tournament[]) => void;
}

export function CalendarWeek({
  week,
  month,
  today,
  tournaments,
  onSelectDay,
}: CalendarWeekProps): ReactElement {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  const { formatDate } = useFormat();
  const bars = getCalendarBars(week, tournaments);
  const laneCount = Math.max(0, ...bars.map(({ lane }) => lane + 1));

  function renderDay(date: string): ReactElement {
    const dayTournaments = tournaments.filter((tournament) =>
      isHeldBetween(tournament, date, date),
    );
    const isInMonth = date.startsWith(month);
    const monthColor = isInMonth ? 'text' : 'textSecondary';
    const isToday = date === today;
    const renderNumber = (style: TextStyle | false): ReactElement => (
      <Text
        key={date}
        align="center"
        fontSize={13 * fontScale}
        isBold={isInMonth}
        color={isToday ? 'surface' : monthColor}
        style={[styles.dayNumber, style]}
      >
        {Number(date.slice(-2))}
      </Text>
    );
    // Most days need no view around their number.
    if (dayTournaments.length === 0 && !isToday) return renderNumber(styles.day);

    const dayNumber = renderNumber(isToday && styles.today);
    if (dayTournaments.length === 0)
      return (
        <View key={date} style={styles.day}>
          {dayNumber}
        </View>
      );
    return (
      <Touchable
        key={date}
        label={[formatDate(date), ...dayTournaments.map(({ name }) => name)].join(', ')}
        onPress={() => onSelectDay(dayTournaments)}
        style={styles.day}
      >
        {dayNumber}
      </Touchable>
    );
  }

  return (
    <View
      style={[
        styles.week,
        { height: Math.max(MIN_TOUCH_SIZE + 2, DAY_SIZE + 4 + laneCount * LANE_HEIGHT) },
      ]}
    >
      {week.map(renderDay)}
      {bars.map(({ tournament, firstColumn, columnCount, lane }) => {
        const phase = getTournamentPhase(tournament, today);
        const { foreground, background } = PHASE_COLORS[phase];
        return (
          <View
            key={tournament.id}
            aria-hidden
            style={[
              styles.lane,
              {
                top: DAY_SIZE + 3 + lane * LANE_HEIGHT,
                left: `${(firstColumn / 7) * 100}%`,
                width: `${(columnCount / 7) * 100}%`,
              },
            ]}
          >
            <View style={[styles.bar, { backgroundColor: colors[background] }]}>
              <Text
                fontSize={10}
                isBold
                align="center"
                color={foreground}
                numberOfLines={1}
                style={phase === 'cancelled' && styles.cancelled}
              >
                {formatBarLabel(tournament.name, columnCount)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  day: { flex: 1, alignItems: 'center', paddingTop: 2 },
  dayNumber: { lineHeight: DAY_SIZE - 1 },
  today: {
    width: DAY_SIZE,
    overflow: 'hidden',
    borderRadius: DAY_SIZE / 2,
    backgroundColor: colors.text,
  },
  lane: { position: 'absolute', height: LANE_HEIGHT, padding: 1, pointerEvents: 'none' },
  bar: { flex: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: 5 },
  cancelled: { textDecorationLine: 'line-through' },
}));
