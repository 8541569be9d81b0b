import type { DayTotals } from '@onetwo/domain/training/report';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 4;
/** A week's bars reach full height only from this many minutes. */
const MIN_SCALE_MIN = 60;

/** `days` runs from Monday to Sunday. */
export function WeekBars({ days, today }: { days: DayTotals[]; today: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormat();
  const styles = useStyles();
  const scaleMin = Math.max(MIN_SCALE_MIN, ...days.map(({ durationMin }) => durationMin));

  return (
    <Row gap="sm">
      {days.map(({ date, durationMin }, index) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={t('training.report.day', { date: formatDate(date), minutes: durationMin })}
          style={styles.day}
        >
          <View style={styles.plot}>
            {durationMin > 0 && (
              <Text variant="micro" fontSize={11} color="textSecondary" align="center">
                {durationMin}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                durationMin > 0 && styles.trainedBar,
                { height: Math.max(MIN_BAR_HEIGHT, (durationMin / scaleMin) * MAX_BAR_HEIGHT) },
              ]}
            />
          </View>
          <Text
            variant="micro"
            fontSize={12}
            align="center"
            color={date === today ? 'primaryText' : 'textSecondary'}
            style={date !== today && styles.otherDay}
          >
            {formatWeekday(index + 1)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { flex: 1, gap: spacing.xs },
  plot: { height: MAX_BAR_HEIGHT + spacing.lg, justifyContent: 'flex-end', gap: spacing.xxs },
  bar: {
    marginHorizontal: spacing.xxs,
    borderRadius: radius.sm - 2,
    backgroundColor: colors.surfaceMuted,
  },
  trainedBar: { backgroundColor: colors.primary },
  otherDay: { fontWeight: '400' },
}));
