import { countTotalRounds, type LocalEntry } from '@onetwo/domain/training/entry';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useExerciseName } from '../../../hooks/training/useExerciseName';
import { Card } from '../../common/Card';
import { ListGroup } from '../../common/ListGroup';
import { Column, Row } from '../../common/Stack';
import { StatTile } from '../../common/StatTile';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';
import { Quantity } from '../Quantity';
import { RoundDifference } from '../RoundDifference';
import { EntryPhotos } from './EntryPhotos';

interface EntryContentProps {
  entry: LocalEntry;
  /** Shown under the date. */
  byline: ReactNode;
  /** Only the owner has the earlier entries to compare with. */
  showsDifferences?: boolean;
}

export function EntryContent({
  entry,
  byline,
  showsDifferences = false,
}: EntryContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getName = useExerciseName();

  return (
    <>
      <Column gap="sm">
        <Text role="heading" variant="display">
          {formatDate(entry.date)}
        </Text>
        {byline}
      </Column>
      <Row gap="sm">
        <StatTile label={t('training.entry.durationInMinutes')} value={entry.durationMin} />
        <StatTile label={t('training.entry.totalRounds')} value={countTotalRounds(entry)} />
        <StatTile label={t('training.entry.sparring')} value={entry.sparringRounds} />
      </Row>
      <EntryPhotos photos={entry.photos} />
      {entry.rows.length > 0 && (
        <ListGroup title={t('training.entry.rows')}>
          {entry.rows.map((row, index) => (
            <Row key={index} accessible gap="md" style={styles.row}>
              <View style={styles.name}>
                <Text isBold>{getName(row.exercise)}</Text>
                {showsDifferences && <RoundDifference entry={entry} row={row} />}
              </View>
              <Quantity value={row.rounds} unit={t('training.units.rounds')} />
            </Row>
          ))}
        </ListGroup>
      )}
      {entry.notes !== '' && (
        <Column gap="sm">
          <Text role="heading" variant="label" color="textSecondary">
            {t('training.entry.notes')}
          </Text>
          <Card>
            <Text selectable>{entry.notes}</Text>
          </Card>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  name: { flex: 1 },
});
