import type { Feedback } from '@onetwo/domain/gyms/feedback';
import { filterBlocked } from '@onetwo/domain/moderation/block';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/account/useProfile';
import { useUid } from '../../../hooks/account/useSession';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useDeleteFeedback, useFeedback } from '../../../hooks/gyms/useFeedback';
import { useBlockedUserIds } from '../../../hooks/moderation/useBlockedUserIds';
import { confirmDeletion } from '../../../store/dialogStore';
import { Avatar } from '../../account/Avatar';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';

function FeedbackCard({
  entryId,
  feedback,
}: {
  entryId: string;
  feedback: Feedback;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const isAuthor = useUid() === feedback.coachId;
  const { data: coach } = useProfile(feedback.coachId);
  const deleteFeedback = useDeleteFeedback(entryId);

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('gyms.feedback.deleteTitle'));
    if (isConfirmed) deleteFeedback.mutate(feedback);
  }

  return (
    <Card tone="primary">
      <Column gap="sm">
        <Row gap="sm">
          <Avatar userId={feedback.coachId} size={36} />
          <Column style={styles.author}>
            <Text variant="label" isBold color="primaryText">
              {t('gyms.feedback.title')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {[coach?.nickname, formatRelativeTime(feedback.createdAt)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
          {isAuthor && (
            <IconButton
              icon="delete-outline"
              color="textSecondary"
              label={t('gyms.feedback.delete')}
              onPress={handleDelete}
            />
          )}
        </Row>
        <Text selectable>{feedback.body}</Text>
      </Column>
    </Card>
  );
}

interface FeedbackListProps {
  entryId: string;
  ownerId: string;
}

/** For the entry's owner or one of their coaches, who also gets the way to add feedback. */
export function FeedbackList({ entryId, ownerId }: FeedbackListProps): ReactElement | null {
  const { t } = useTranslation();
  const isOwner = useUid() === ownerId;
  const { data: allFeedback = [] } = useFeedback(entryId, ownerId);
  const visibleFeedback = filterBlocked(allFeedback, useBlockedUserIds(), ({ coachId }) => coachId);
  if (isOwner && visibleFeedback.length === 0) return null;

  return (
    <Column gap="sm">
      {[...visibleFeedback]
        .sort((first, second) => first.createdAt - second.createdAt)
        .map((feedback) => (
          <FeedbackCard key={feedback.id} entryId={entryId} feedback={feedback} />
        ))}
      {!isOwner && (
        <Button
          size="small"
          variant={visibleFeedback.length === 0 ? 'tonal' : 'ghost'}
          icon="rate-review"
          label={t('gyms.feedback.write')}
          onPress={() => router.push(`/gyms/feedback?entryId=${entryId}`)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ author: { flex: 1 } });
