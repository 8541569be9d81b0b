import { ENTRY_LIMITS, type EntryRow } from '@onetwo/domain/training/entry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useExerciseName } from '../../../hooks/training/useExerciseName';
import { playHaptic } from '../../../lib/haptics';
import type { EntryCursor } from '../../../services/training/entries';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';
import { RoundDifference } from '../RoundDifference';

interface RoundsRowProps {
  entry: EntryCursor;
  row: EntryRow;
  /** Zero removes the row. */
  onChangeRounds: (rounds: number) => void;
}

export function RoundsRow({ entry, row, onChangeRounds }: RoundsRowProps): ReactElement {
  const { t } = useTranslation();
  const exercise = useExerciseName()(row.exercise);
  const label = t('training.entry.rowRounds', { exercise });
  const isLastRound = row.rounds === 1;

  function changeRounds(difference: number): void {
    playHaptic('selection');
    onChangeRounds(row.rounds + difference);
  }

  return (
    <Row gap="xs" style={styles.row}>
      <View style={styles.name}>
        <Text isBold>{exercise}</Text>
        <RoundDifference entry={entry} row={row} />
      </View>
      <IconButton
        icon={isLastRound ? 'delete-outline' : 'remove'}
        variant="outlined"
        label={
          isLastRound
            ? t('training.editor.removeExercise', { exercise })
            : t('ui.decrease', { label })
        }
        onPress={() => changeRounds(-1)}
      />
      <Text
        variant="numeral"
        align="center"
        aria-label={`${label} ${row.rounds}`}
        aria-live="polite"
        style={styles.rounds}
      >
        {row.rounds}
      </Text>
      <IconButton
        icon="add"
        variant="outlined"
        label={t('ui.increase', { label })}
        disabled={row.rounds >= ENTRY_LIMITS.rounds}
        onPress={() => changeRounds(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  name: { flex: 1 },
  rounds: { minWidth: 52 },
});
