import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useGym } from '../../hooks/gyms/useGym';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

/** A verified member's gym. It renders nothing until the name is known, so no row waits for it. */
export function GymBadge({ gymId }: { gymId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: gym } = useGym(gymId);
  if (!gym) return null;

  return (
    <View style={styles.badge} accessible aria-label={t('gyms.badgeLabel', { name: gym.name })}>
      <Icon name="verified" size={12} color="primaryText" />
      <Text variant="micro" color="primaryText" numberOfLines={1} style={styles.name}>
        {gym.name}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  name: { flexShrink: 1 },
}));
