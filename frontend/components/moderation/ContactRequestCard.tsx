import type { ContactRequest } from '@onetwo/domain/moderation/contactRequest';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

interface ContactRequestCardProps {
  request: ContactRequest;
  /** Who sent it, for the operator. */
  sender?: ReactNode;
  action?: ReactNode;
}

export function ContactRequestCard({
  request,
  sender,
  action,
}: ContactRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  return (
    <Card>
      <Column gap="md">
        <Row gap="sm" justify="space-between" isWrapping>
          <Row gap="sm" isWrapping>
            <Text variant="subheading">{t(`moderation.contact.topics.${request.topic}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatRelativeTime(request.createdAt)}
            </Text>
          </Row>
          <Pill
            label={t(`moderation.contact.statuses.${request.status}`)}
            tone={request.status === 'open' ? 'warning' : 'primary'}
          />
        </Row>
        {sender}
        <Text variant="bodySmall" selectable>
          {request.body}
        </Text>
        {request.answeredAt !== null && (
          <>
            <Divider />
            <Row gap="xs" isWrapping>
              <Icon name="subdirectory-arrow-right" size={16} color="primaryText" />
              <Text variant="label" color="primaryText">
                {t('moderation.contact.answerAuthor')}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatRelativeTime(request.answeredAt)}
              </Text>
            </Row>
            <Text variant="bodySmall" selectable>
              {request.answerText}
            </Text>
          </>
        )}
        {action}
      </Column>
    </Card>
  );
}
