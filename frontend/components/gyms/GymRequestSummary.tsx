import type { GymRequest } from '@onetwo/domain/gyms/requests';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { IconTile } from '../common/IconTile';
import { Pill } from '../common/Pill';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const TONES_BY_STATUS = { pending: 'warning', approved: 'primary', rejected: 'danger' } as const;

export function GymRequestSummary({ request }: { request: GymRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const tone = TONES_BY_STATUS[request.status];

  return (
    <Row gap="md">
      <IconTile icon="add-business" tone={tone} size={48} />
      <Column gap="xxs" style={styles.details}>
        <Row gap="sm" isWrapping>
          <Pill tone={tone} label={t(`gyms.request.status.${request.status}`)} />
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(request.createdAt)}
          </Text>
        </Row>
        <Text variant="subheading">{request.name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {request.neighbourhood}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
});
