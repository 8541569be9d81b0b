import type { Entrant } from '@onetwo/domain/tournaments/bout';
import { isGymEntrant, type Viewer } from '@onetwo/domain/tournaments/viewer';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';

/** A boxer's gym. The viewer's own gym is tagged. */
export function GymName({
  entrant,
  viewer,
}: {
  entrant: Entrant | null;
  viewer: Viewer;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOwnGym = isGymEntrant(entrant, viewer);
  if (!isOwnGym && !entrant?.gymName) return null;
  return (
    <Row gap="xxs" style={styles.shrink}>
      {isOwnGym && <Icon name="shield" size={12} color="primaryText" />}
      <Text
        variant="caption"
        isBold={isOwnGym}
        color={isOwnGym ? 'primaryText' : 'textSecondary'}
        numberOfLines={1}
        style={styles.shrink}
      >
        {isOwnGym ? t('tournaments.filters.ownGym') : entrant?.gymName}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
