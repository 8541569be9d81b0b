import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { createStyles } from '../theme/createStyles';
import { GymMonogram } from './GymMonogram';

interface GymRowProps {
  gym: Gym;
  trailing?: ReactNode;
}

/** A gym's monogram, name and neighbourhood. The caller supplies the card or tap target. */
export function GymRow({ gym, trailing }: GymRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="md" testID="gym-row">
      <GymMonogram gym={gym} />
      <Column gap="xxs" style={styles.details}>
        <Row gap="xs">
          <Text variant="subheading" numberOfLines={2} style={styles.name} testID="gym-name">
            {gym.name}
          </Text>
          {gym.coachIds.length > 0 && (
            <View accessible role="img" aria-label={t('gyms.hasCoach')}>
              <Icon name="verified" size={16} color="primaryText" />
            </View>
          )}
        </Row>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {gym.neighbourhood}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  details: { flex: 1 },
  name: { flexShrink: 1 },
}));
