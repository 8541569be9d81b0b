import type { RoutineItem } from '@onetwo/domain/training/routine';
import { formatClock } from '@onetwo/domain/training/timerPhases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useStartRoutine } from '../../../hooks/training/useStartRoutine';
import type { SyncStatus } from '../../../services/training/records';
import { showActionSheet, type SheetAction } from '../../../store/dialogStore';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { ExerciseChips } from '../ExerciseChips';
import { SyncPill } from '../SyncPill';
import { RoutineSummary } from './RoutineSummary';

/** Formats the lengths in `seconds` as one time, or as a range if they differ. */
function formatLengths(seconds: number[]): string {
  const bounds = new Set([Math.min(...seconds), Math.max(...seconds)]);
  return [...bounds].map(formatClock).join('–');
}

interface RoutineCardProps {
  name: string;
  items: RoutineItem[];
  syncStatus?: SyncStatus;
  actions?: SheetAction[];
}

export function RoutineCard({
  name,
  items,
  syncStatus = 'synced',
  actions,
}: RoutineCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startRoutine = useStartRoutine();
  const lengths = [
    {
      label: t('timer.builder.roundLength'),
      text: formatLengths(items.map(({ roundSec }) => roundSec)),
    },
    {
      label: t('timer.builder.restLength'),
      text: formatLengths(items.map(({ restSec }) => restSec)),
    },
  ];

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <View style={styles.fill}>
          <Text variant="heading">{name}</Text>
          <Row gap="sm" isWrapping>
            <RoutineSummary items={items} />
            <SyncPill status={syncStatus} />
          </Row>
        </View>
        {actions && (
          <IconButton
            icon="more-horiz"
            color="textSecondary"
            label={t('timer.routines.options', { name })}
            onPress={() => showActionSheet({ title: name, actions })}
            style={styles.menu}
          />
        )}
      </Row>
      <ExerciseChips rows={items} />
      <Row gap="md">
        <Row isWrapping style={[styles.fill, styles.lengths]}>
          {lengths.map(({ label, text }) => (
            <View key={label} accessible>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant="numeral">{text}</Text>
            </View>
          ))}
        </Row>
        <Touchable
          label={t('timer.routines.start', { name })}
          onPress={() => void startRoutine(name, items)}
          style={styles.start}
        >
          <Icon name="play-arrow" size={32} color="onPrimary" />
        </Touchable>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: { alignItems: 'flex-start' },
  menu: { marginTop: -spacing.sm, marginRight: -spacing.sm },
  fill: { flex: 1 },
  lengths: { columnGap: spacing.xxl },
  start: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
