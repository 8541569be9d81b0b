import { toDraftPhoto } from '@onetwo/domain/media/photo';
import {
  countTotalRounds,
  listRowsWithSparring,
  type TrainingEntry,
} from '@onetwo/domain/training/entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { OwnEntry } from '../../services/training/entries';
import { MemberLabel } from '../account/MemberLabel';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Photo } from '../media/Photo';
import { radius, spacing } from '../theme/tokens';
import { ExerciseChips } from './ExerciseChips';
import { Quantity } from './Quantity';
import { SyncPill } from './SyncPill';

const THUMBNAIL_SIZE = 64;

interface EntryCardProps {
  entry: TrainingEntry | OwnEntry;
  showsAuthor?: boolean;
  /** Runs before the entry opens. */
  onOpen?: () => void;
}

export function EntryCard({ entry, showsAuthor = false, onOpen }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOwn = 'syncStatus' in entry;
  const photo = isOwn ? entry.photos[0] : entry.photoKeys.map(toDraftPhoto)[0];
  const totalRounds = countTotalRounds(entry);

  function openEntry(): void {
    onOpen?.();
    router.push(`/entries/${entry.id}`);
  }

  return (
    <Card testID="entry-card" onPress={openEntry} style={styles.card}>
      {showsAuthor && !isOwn && (
        <Row gap="sm" justify="space-between">
          <MemberLabel userId={entry.userId} showsAvatar />
          <Text variant="caption" color="primaryText" isBold>
            {t('training.title')}
          </Text>
        </Row>
      )}
      <Row gap="md">
        <Column gap="xxs" style={styles.summary}>
          <Row gap="sm" isWrapping>
            <Text variant="label" color="textSecondary">
              {formatDate(entry.date)}
            </Text>
            {isOwn && <SyncPill status={entry.syncStatus} />}
          </Row>
          <Row gap="md" isWrapping>
            <Quantity value={entry.durationMin} unit={t('training.units.minutes')} />
            {totalRounds > 0 && <Quantity value={totalRounds} unit={t('training.units.rounds')} />}
          </Row>
        </Column>
        {photo && <Photo mediaKey={photo.key} local={photo.local} style={styles.thumbnail} />}
      </Row>
      <ExerciseChips rows={listRowsWithSparring(entry)} />
      {entry.notes !== '' && (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {entry.notes}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flex: 1 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.md },
});
