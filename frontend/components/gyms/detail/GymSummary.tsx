import { calculateDistanceMeters, formatDistance } from '@onetwo/domain/gyms/directory';
import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePositionStore } from '../../../store/positionStore';
import { Card } from '../../common/Card';
import { Divider } from '../../common/Divider';
import { Icon } from '../../common/Icon';
import { Pill } from '../../common/Pill';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { GymMonogram } from '../GymMonogram';

export function GymSummary({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = usePositionStore((state) => state.position);

  return (
    <Card>
      <Column gap="md">
        <Row gap="lg">
          <GymMonogram gym={gym} size={64} />
          <Column gap="xxs" style={styles.fill}>
            <Text variant="title" role="heading">
              {gym.name}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {gym.neighbourhood}
            </Text>
          </Column>
        </Row>
        <Row gap="sm" isWrapping>
          {gym.coachIds.length > 0 && (
            <Pill tone="primary" icon="verified" label={t('gyms.hasCoach')} />
          )}
          <Pill
            tone="neutral"
            icon="groups"
            label={t('gyms.memberCount', { count: gym.memberCount })}
          />
        </Row>
        <Divider />
        <Row gap="sm">
          <Icon name="place" color="primaryText" />
          <Text variant="bodySmall" selectable style={styles.fill}>
            {gym.address}
          </Text>
          {position && (
            <Text variant="numeralSmall" color="primaryText">
              {formatDistance(calculateDistanceMeters(position, gym))}
            </Text>
          )}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(() => ({ fill: { flex: 1 } }));
