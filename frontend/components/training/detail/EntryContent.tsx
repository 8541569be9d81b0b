import { countTotalRounds, type LocalEntry } from '@onetwo/domain/training/entry';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useExerciseName } from '../../../hooks/training/useExerciseName';
import { BannerFigure } from '../../common/BannerFigure';
import { Card } from '../../common/Card';
import { ListGroup } from '../../common/ListGroup';
import { RingBanner } from '../../common/RingBanner';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Quantity } from '../Quantity';
import { RoundDifference } from '../RoundDifference';
import { EntryPhotos } from './EntryPhotos';

interface EntryContentProps {
  entry: LocalEntry;
  /** Shown under the totals. */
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
      <RingBanner footer={<View style={styles.byline}>{byline}</View>}>
        <Text role="heading" variant="title" color="onBand">
          {formatDate(entry.date)}
        </Text>
        <Row gap="xxl" isWrapping>
          <BannerFigure label={t('training.entry.durationInMinutes')} value={entry.durationMin} />
          <BannerFigure label={t('training.entry.totalRounds')} value={countTotalRounds(entry)} />
          <BannerFigure label={t('training.entry.sparring')} value={entry.sparringRounds} />
        </Row>
      </RingBanner>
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
  byline: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  name: { flex: 1 },
});
