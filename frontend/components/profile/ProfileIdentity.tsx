import type { Profile } from '@onetwo/domain/account/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { FollowDirection } from '../../services/profile/follows';
import { requireMember, requireSignIn } from '../../store/signInPromptStore';
import { Avatar } from '../account/Avatar';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { GymBadge } from '../gyms/GymBadge';
import { spacing } from '../theme/tokens';
import { BadgeShelf } from '../training/BadgeShelf';

interface FollowCountProps {
  userId: string;
  direction: FollowDirection;
  count: number;
}

function FollowCount({ userId, direction, count }: FollowCountProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const label = t(`profile.follows.${direction}`);
  return (
    <Touchable
      label={`${label} ${count}`}
      style={styles.followCount}
      onPress={() =>
        requireSignIn(() => router.push(`/members/${userId}/follows?direction=${direction}`))
      }
    >
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <Text variant="numeralSmall">{formatNumber(count)}</Text>
    </Touchable>
  );
}

interface ProfileIdentityProps {
  profile: Profile;
  isOwner: boolean;
}

export function ProfileIdentity({ profile, isOwner }: ProfileIdentityProps): ReactElement {
  const { t } = useTranslation();
  const gymIds = [...new Set([...profile.coachedGymIds, ...profile.gymIds])];

  return (
    <Column gap="md">
      <Row gap="md">
        <Avatar userId={profile.id} size={72} />
        <Column gap="xs" style={styles.names}>
          <Text variant="title" role="heading">
            {profile.nickname}
          </Text>
          <Row gap="xs" isWrapping>
            {gymIds.map((gymId) => (
              <GymBadge key={gymId} gymId={gymId} />
            ))}
            {profile.coachedGymIds.length > 0 && (
              <Pill label={t('profile.roles.coach')} tone="info" icon="sports" />
            )}
            {profile.roles.includes('operator') && (
              <Pill label={t('profile.roles.operator')} tone="info" icon="shield" />
            )}
          </Row>
        </Column>
        {isOwner && (
          <IconButton
            icon="edit"
            variant="outlined"
            label={t('profile.edit.title')}
            onPress={() => requireMember(() => router.push('/profile/edit'))}
          />
        )}
      </Row>
      {profile.bio !== '' && <Text variant="bodySmall">{profile.bio}</Text>}
      <Row justify="space-between" isWrapping style={styles.statistics}>
        <Row gap="lg">
          <FollowCount userId={profile.id} direction="followers" count={profile.followerCount} />
          <FollowCount userId={profile.id} direction="following" count={profile.followingCount} />
        </Row>
        <BadgeShelf userId={profile.id} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  // The touch targets are taller than their text.
  statistics: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  followCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
