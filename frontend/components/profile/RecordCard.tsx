import { calculateFightRecord, type FightResult } from '@onetwo/domain/profile/fightResult';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';

const NUMERAL_SIZE = 32;

interface RecordCardProps {
  /** Undefined until loaded. */
  results: FightResult[] | undefined;
  onPress: () => void;
}

export function RecordCard({ results, onPress }: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const record = calculateFightRecord(results ?? []);
  const columns = [
    { field: 'boutCount', color: 'text' },
    { field: 'winCount', color: 'primaryText' },
    { field: 'lossCount', color: 'text' },
    ...(record.drawCount > 0 ? [{ field: 'drawCount', color: 'text' } as const] : []),
    { field: 'knockoutCount', color: 'primaryText' },
  ] as const;
  const summary = t(
    record.drawCount > 0 ? 'profile.record.summaryWithDraws' : 'profile.record.summary',
    { ...record },
  );

  return (
    <Card
      label={results ? summary : t('profile.sections.results')}
      onPress={onPress}
      isPadded={false}
      style={styles.card}
    >
      {columns.map(({ field, color }) => (
        <View
          key={field}
          style={[styles.column, field === 'knockoutCount' && styles.knockoutColumn]}
        >
          <Text
            variant="numeralLarge"
            fontSize={NUMERAL_SIZE}
            color={record[field] > 0 ? color : 'textSecondary'}
          >
            {results ? record[field] : '–'}
          </Text>
          <Text variant="caption" color="textSecondary" isBold>
            {t(`profile.record.${field}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  column: { flex: 1, alignItems: 'center' },
  knockoutColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
