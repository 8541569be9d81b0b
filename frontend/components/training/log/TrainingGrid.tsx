import { addCalendarDays, listWeekDates } from '@onetwo/domain/common/days';
import {
  getGridStart,
  getIntensity,
  GRID_WEEK_COUNT,
  type DayTotals,
} from '@onetwo/domain/training/report';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useIsFirstFrame } from '../../../hooks/common/useIsFirstFrame';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';

const CELL_HEIGHT = 24;
const CELL_MARGIN = 1.5;
const MONTH_ROW_HEIGHT = 16;
const LABEL_SIZE = 11;
/** Monday, Wednesday, Friday and Sunday. */
const LABELLED_WEEKDAYS = [1, 3, 5, 7];

interface TrainingGridProps {
  today: string;
  dayTotals: DayTotals[];
  onSelectDate: (date: string) => void;
}

/** A month is named over its first Monday, and over the first column if two columns have room. */
function hasMonthLabel(weekStart: string, weekIndex: number): boolean {
  const dayOfMonth = Number(weekStart.slice(8));
  return dayOfMonth <= (weekIndex === 0 ? 21 : 7);
}

/** A week is a column. */
export function TrainingGrid({ today, dayTotals, onSelectDate }: TrainingGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, formatShortMonth, formatWeekday } = useFormat();
  const { heatmap } = useTheme();
  const styles = useStyles();
  const isFirstFrame = useIsFirstFrame();
  const minutesByDate = new Map(dayTotals.map(({ date, durationMin }) => [date, durationMin]));
  const weekStarts = Array.from({ length: GRID_WEEK_COUNT }, (_, index) =>
    addCalendarDays(getGridStart(today), 7 * index),
  );

  function renderDay(date: string): ReactElement {
    const minutes = minutesByDate.get(date) ?? 0;
    const backgroundColor = heatmap[getIntensity(minutes)];
    const cellStyle = [styles.cell, { backgroundColor }, date === today && styles.outlined];
    // Labelling 84 buttons would take a third of the tab's first frame.
    if (isFirstFrame) return <View key={date} testID="grid-day" style={cellStyle} />;
    return (
      <Pressable
        key={date}
        testID="grid-day"
        role="button"
        aria-label={t('training.report.day', { date: formatShortDate(date), minutes })}
        onPress={() => onSelectDate(date)}
        hitSlop={CELL_MARGIN}
        style={({ pressed }) => [cellStyle, pressed && styles.outlined]}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {LABELLED_WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            fontSize={LABEL_SIZE}
            color="textSecondary"
            style={styles.weekday}
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </View>
      {weekStarts.map((weekStart, weekIndex) => (
        <View key={weekStart} style={styles.week}>
          {hasMonthLabel(weekStart, weekIndex) && (
            <Text
              aria-hidden
              variant="caption"
              fontSize={LABEL_SIZE}
              color="textSecondary"
              style={styles.month}
            >
              {formatShortMonth(weekStart)}
            </Text>
          )}
          {listWeekDates(weekStart)
            .filter((date) => date <= today)
            .map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', marginRight: -CELL_MARGIN },
  weekdays: {
    justifyContent: 'space-between',
    height: 7 * CELL_HEIGHT,
    marginTop: MONTH_ROW_HEIGHT,
    marginRight: 4,
  },
  weekday: { lineHeight: CELL_HEIGHT },
  week: { flex: 1, paddingTop: MONTH_ROW_HEIGHT },
  month: { position: 'absolute', top: 0, left: CELL_MARGIN, width: 32 },
  cell: { height: CELL_HEIGHT - 2 * CELL_MARGIN, margin: CELL_MARGIN, borderRadius: 5 },
  outlined: { borderWidth: 2, borderColor: colors.text },
}));
