import type { Notice } from '@onetwo/domain/gyms/notice';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

interface NoticeCardProps {
  notice: Notice;
  trailing?: ReactNode;
}

export function NoticeCard({ notice, trailing }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();

  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm">
          <Column gap="xs" style={styles.heading}>
            <Row gap="sm">
              {notice.isPinned && (
                <Pill label={t('gyms.notices.pinned')} tone="primary" icon="push-pin" />
              )}
              <Text variant="caption" color="textSecondary">
                {formatRelativeTime(notice.createdAt)}
              </Text>
            </Row>
            <Text variant="subheading">{notice.title}</Text>
          </Column>
          {trailing}
        </Row>
        <Text variant="bodySmall" color="textSecondary" selectable>
          {notice.body}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
