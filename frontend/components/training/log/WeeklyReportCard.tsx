import { addCalendarDays, getWeekStart } from '@onetwo/domain/common/days';
import { createWeeklyReport, type DayTotals } from '@onetwo/domain/training/report';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useLocalQuery } from '../../../hooks/training/useLocalQuery';
import { createWeekTotalsQuery } from '../../../hooks/training/useStatistics';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';
import { Quantity } from '../Quantity';
import { WeekBars } from './WeekBars';
import { WeekChange } from './WeekChange';
import { WeeklyGoalRow } from './WeeklyGoalRow';

const STATISTICS = [
  { field: 'sessionCount', label: 'sessions', unit: 'sessions' },
  { field: 'durationMin', label: 'duration', unit: 'minutes' },
  { field: 'sparringRounds', label: 'sparring', unit: 'rounds' },
] as const;

interface WeekFiguresProps {
  /** Covers the week and the one before it. */
  dayTotals: DayTotals[] | undefined;
  weekStart: string;
  today: string;
  weekStreak: number;
}

function WeekFigures({
  dayTotals = [],
  weekStart,
  today,
  weekStreak,
}: WeekFiguresProps): ReactElement {
  const { t } = useTranslation();
  const report = createWeeklyReport(dayTotals, weekStart);
  const previousReport = createWeeklyReport(dayTotals, addCalendarDays(weekStart, -7));
  return (
    <>
      <Row gap="xs" style={styles.statistics}>
        {STATISTICS.map(({ field, label, unit }) => (
          <Column key={field} accessible style={styles.statistic}>
            <Text variant="caption" isBold color="textSecondary">
              {t(`training.report.${label}`)}
            </Text>
            <Quantity value={report[field]} unit={t(`training.units.${unit}`)} />
            <WeekChange change={report[field] - previousReport[field]} />
          </Column>
        ))}
      </Row>
      <WeekBars days={report.days} today={today} />
      <View>
        <Divider />
        <WeeklyGoalRow trainedDayCount={report.trainedDayCount} weekStreak={weekStreak} />
      </View>
    </>
  );
}

interface WeeklyReportCardProps {
  today: string;
  /** The date of the oldest entry, whose week is the earliest that can be shown. */
  firstDate: string;
  weekStreak: number;
}

export function WeeklyReportCard({
  today,
  firstDate,
  weekStreak,
}: WeeklyReportCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const weekStart = addCalendarDays(getWeekStart(today), -7 * weeksAgo);
  const weekEnd = addCalendarDays(weekStart, 6);
  const { data: dayTotals } = useLocalQuery(createWeekTotalsQuery(weekStart));
  const recentWeekNames = [t('training.report.thisWeek'), t('training.report.lastWeek')];

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <View style={styles.fill}>
          <Text role="heading" variant="subheading">
            {recentWeekNames[weeksAgo] ?? t('training.report.weeksAgo', { weeks: weeksAgo })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatShortDate(weekStart)} – {formatShortDate(weekEnd)}
          </Text>
        </View>
        <IconButton
          icon="chevron-left"
          label={t('training.report.previous')}
          disabled={weekStart <= firstDate}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('training.report.next')}
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
      <WeekFigures
        dayTotals={dayTotals}
        weekStart={weekStart}
        today={today}
        weekStreak={weeksAgo === 0 ? weekStreak : 0}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { marginRight: -spacing.md },
  statistics: { alignItems: 'flex-start' },
  statistic: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
});
