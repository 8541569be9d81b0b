import type { Membership } from '@onetwo/domain/gyms/membership';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useMemberNames } from '../../../hooks/gyms/useMemberNames';
import { useMemberActivity } from '../../../hooks/gyms/useSharedEntries';
import { Avatar } from '../../account/Avatar';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Pill } from '../../common/Pill';
import { Skeleton } from '../../common/Skeleton';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';

export function MemberCard({ membership }: { membership: Membership }): ReactElement {
  const { gymId, userId } = membership;
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { name, nickname } = useMemberNames(membership);
  const { data: activity, isError, isPending } = useMemberActivity(userId);

  function describeActivity(): string {
    if (activity)
      return t('gyms.coach.lastShared', { date: formatShortDate(activity.lastSharedDate) });
    if (activity === null) return t('gyms.coach.nothingShared');
    // While it loads, a blank line holds the row's height beside the skeleton.
    return isError ? t('gyms.coach.activityUnknown') : '\u00A0';
  }

  return (
    <Card style={styles.card} onPress={() => router.push(`/gyms/${gymId}/coach/members/${userId}`)}>
      <Row gap="md">
        <Avatar userId={userId} size={44} />
        <Column gap="xxs" style={styles.details}>
          <Row gap="sm">
            <Text variant="subheading" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.details}>
              {nickname}
            </Text>
          </Row>
          <Row gap="xs" justify="space-between" isWrapping aria-busy={isPending}>
            {isPending && <Skeleton width={112} height={12} />}
            <Text variant="bodySmall" color="textSecondary">
              {describeActivity()}
            </Text>
            {activity?.isAwaitingFeedback && (
              <Pill tone="warning" label={t('gyms.coach.awaitsFeedback')} />
            )}
          </Row>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  details: { flex: 1 },
  name: { flexShrink: 1 },
});
