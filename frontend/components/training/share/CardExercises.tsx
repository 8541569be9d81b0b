import type { EntryRow } from '@onetwo/domain/training/entry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useExerciseName } from '../../../hooks/training/useExerciseName';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { timerColors } from '../../theme/fixedColors';

const MAX_LINE_ROW_COUNT = 4;
const MAX_LIST_ROW_COUNT = 5;

/** The exercises as a fight card's list of bouts, or on one line. */
export function CardExercises({
  rows,
  isList,
}: {
  rows: EntryRow[];
  isList: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const getName = useExerciseName();
  if (rows.length === 0) return null;
  const shownRows = rows.slice(0, isList ? MAX_LIST_ROW_COUNT : MAX_LINE_ROW_COUNT);
  const hiddenCount = rows.length - shownRows.length;
  const remainder =
    hiddenCount > 0 ? [t('training.share.moreExercises', { number: hiddenCount })] : [];
  const formatRounds = ({ rounds }: EntryRow): string => t('training.roundsShort', { rounds });

  if (!isList) {
    const parts = shownRows.map((row) => `${getName(row.exercise)} ${formatRounds(row)}`);
    // No-break spaces keep each exercise on one line.
    const line = [...parts, ...remainder].map((part) => part.replaceAll(' ', '\u00A0')).join(' · ');
    return (
      <Text variant="label" fontSize={11} color="white" align="center" numberOfLines={2}>
        {line}
      </Text>
    );
  }
  return (
    <Column gap="sm">
      {shownRows.map((row, index) => (
        <Row key={index} gap="sm">
          <Text
            variant="subheading"
            fontSize={16}
            color="white"
            numberOfLines={1}
            style={styles.name}
          >
            {getName(row.exercise)}
          </Text>
          <View style={styles.leader} />
          <Text variant="numeralSmall" fontSize={16} color="white">
            {formatRounds(row)}
          </Text>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" fontSize={12} color="white" align="center">
          {remainder}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  leader: { flexGrow: 1, height: 1, backgroundColor: timerColors.rest.track },
});
