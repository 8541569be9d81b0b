import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useLocalQuery } from '../../../hooks/training/useLocalQuery';
import { createGridTotalsQuery } from '../../../hooks/training/useStatistics';
import { Card } from '../../common/Card';
import { Pill } from '../../common/Pill';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { DayEntriesSheet } from './DayEntriesSheet';
import { TrainingGrid } from './TrainingGrid';

export function TrainingGridCard({
  today,
  dayStreak,
}: {
  today: string;
  dayStreak: number;
}): ReactElement {
  const { t } = useTranslation();
  const { heatmap } = useTheme();
  const [openDate, setOpenDate] = useState<string | null>(null);
  const { data: dayTotals } = useLocalQuery(createGridTotalsQuery(today));

  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text role="heading" variant="subheading">
          {t('training.grid.title')}
        </Text>
        {dayStreak > 0 && (
          <Pill
            label={t('training.streak.day', { count: dayStreak })}
            tone="primary"
            icon="local-fire-department"
          />
        )}
      </Row>
      <TrainingGrid today={today} dayTotals={dayTotals ?? []} onSelectDate={setOpenDate} />
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="caption" isBold color="textSecondary">
          {t('training.grid.trainedDays', { count: dayTotals?.length ?? 0 })}
        </Text>
        <Row aria-hidden gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('training.grid.less')}
          </Text>
          {heatmap.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('training.grid.more')}
          </Text>
        </Row>
      </Row>
      {openDate && <DayEntriesSheet date={openDate} today={today} onChangeDate={setOpenDate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  swatch: { width: 11, height: 11, borderRadius: 3 },
});
