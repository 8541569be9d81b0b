import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/account/useProfile';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Skeleton } from '../common/Skeleton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { GymBadge } from '../gyms/GymBadge';
import type { TextVariant } from '../theme/typography';

interface MemberNameProps {
  userId: string | null;
  variant: TextVariant;
  showsGym?: boolean;
}

/** The nickname and the gym badge, as children of the caller's row. */
export function MemberName({ userId, variant, showsGym = true }: MemberNameProps): ReactElement {
  const { t } = useTranslation();
  const { data: profile, isPending, isPaused } = useProfile(userId);
  if (userId !== null && isPending && !isPaused) {
    // The blank text holds the line's height, so that the row does not move when the name arrives.
    return (
      <Row aria-busy>
        <Skeleton width={56} height={12} />
        <Text variant={variant}>{'\u00A0'}</Text>
      </Row>
    );
  }

  const isDeleted = userId === null || profile === null;
  const gymId = profile?.coachedGymIds[0] ?? profile?.gymIds[0];
  return (
    <>
      <Text
        variant={variant}
        color={profile ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.nickname}
      >
        {profile?.nickname ?? t(isDeleted ? 'account.deletedMember' : 'account.unknownMember')}
      </Text>
      {showsGym && gymId !== undefined && <GymBadge gymId={gymId} />}
    </>
  );
}

const styles = StyleSheet.create({ nickname: { flexShrink: 1, fontWeight: '600' } });
