import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOwnProfile } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOwnPendingMemberships } from '../../../hooks/gyms/useMemberships';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';
import { GymCard } from '../GymCard';

interface OwnGymsProps {
  gyms: Gym[];
  /** Hides the section without unmounting it, which would restart its listener. */
  isHidden: boolean;
}

/** The gyms that the member coaches, belongs to or has asked to join. */
export function OwnGyms({ gyms, isHidden }: OwnGymsProps): ReactElement | null {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const { data: pendingMemberships = [] } = useOwnPendingMemberships();

  // A later entry replaces an earlier one, so a coach who is also a member shows as a coach.
  const rolesByGymId = new Map<string, 'pending' | 'verified' | 'coach'>([
    ...pendingMemberships.map(({ gymId }) => [gymId, 'pending'] as const),
    ...(profile?.gymIds ?? []).map((gymId) => [gymId, 'verified'] as const),
    ...(profile?.coachedGymIds ?? []).map((gymId) => [gymId, 'coach'] as const),
  ]);
  const ownGyms = gyms.flatMap((gym) => {
    const role = rolesByGymId.get(gym.id);
    return role ? [{ gym, role }] : [];
  });
  if (isHidden || ownGyms.length === 0) return null;

  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="label" color="textSecondary" role="heading">
        {t('gyms.directory.ownGyms')}
      </Text>
      {ownGyms.map(({ gym, role }) => (
        <GymCard key={gym.id} gym={gym} highlight={t(`gyms.roles.${role}`)} />
      ))}
      <Text variant="label" color="textSecondary" role="heading" style={styles.nextHeading}>
        {t('gyms.directory.allGyms')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.sm },
  nextHeading: { marginTop: spacing.md },
});
