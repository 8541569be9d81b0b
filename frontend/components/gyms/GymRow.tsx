import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { spacing } from '../theme/tokens';
import { GymMonogram } from './GymMonogram';

export interface GymRowProps {
  gym: Gym;
  /** Leads the second line, such as the distance or the member's role. */
  highlight?: string;
  trailing?: ReactNode;
}

/** A gym's monogram, name and neighbourhood. The caller supplies the card or tap target. */
export function GymRow({ gym, highlight, trailing }: GymRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="gym-row" style={styles.row}>
      <GymMonogram gym={gym} />
      <View style={styles.details}>
        <Text variant="subheading" numberOfLines={2} testID="gym-name">
          {gym.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {highlight !== undefined && (
            <Text variant="bodySmall" color="primaryText" isBold>
              {highlight}
            </Text>
          )}
          {highlight === undefined ? gym.neighbourhood : ` · ${gym.neighbourhood}`}
        </Text>
      </View>
      {gym.coachIds.length > 0 && (
        <Icon name="verified" color="primaryText" label={t('gyms.hasCoach')} />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
});
