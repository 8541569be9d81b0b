import { calculateFightRecord, type FightResult } from '@onetwo/domain/profile/fightResult';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';

const NUMERAL_SIZE = 34;
const FIELDS = ['boutCount', 'winCount', 'lossCount', 'drawCount', 'knockoutCount'] as const;

interface RecordCardProps {
  /** Undefined until loaded. */
  results: FightResult[] | undefined;
  onPress: () => void;
}

export function RecordCard({ results, onPress }: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const record = calculateFightRecord(results ?? []);
  const hasDraws = record.drawCount > 0;
  const summary = t(`profile.record.${hasDraws ? 'summaryWithDraws' : 'summary'}`, { ...record });

  return (
    <Card
      label={results ? summary : t('profile.sections.results')}
      onPress={onPress}
      isPadded={false}
      style={styles.card}
    >
      {FIELDS.filter((field) => field !== 'drawCount' || hasDraws).map((field) => (
        <View key={field} style={styles.column}>
          {field === 'knockoutCount' && <View style={styles.divider} />}
          <Text variant="numeralLarge" fontSize={NUMERAL_SIZE} color="onBand">
            {results ? record[field] : '–'}
          </Text>
          <Text variant="caption" fontSize={13} color="onBand" isBold>
            {t(`profile.record.${field}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderColor: colors.band,
    backgroundColor: colors.band,
  },
  column: { flex: 1, alignItems: 'center' },
  divider: {
    position: 'absolute',
    left: 0,
    top: spacing.sm,
    bottom: spacing.xs,
    width: 1,
    opacity: 0.25,
    backgroundColor: colors.onBand,
  },
}));
