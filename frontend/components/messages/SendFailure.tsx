import type { OutboxMessage } from '@onetwo/domain/messages/outbox';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { confirmDeletion } from '../../store/dialogStore';
import { requireMember } from '../../store/signInPromptStore';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

interface SendFailureProps {
  message: OutboxMessage;
  onRetry: (message: OutboxMessage) => void;
  onDiscard: (message: OutboxMessage) => void;
}

export function SendFailure({ message, onRetry, onDiscard }: SendFailureProps): ReactElement {
  const { t } = useTranslation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('messages.discardTitle'));
    if (isConfirmed) onDiscard(message);
  }

  return (
    <Row gap="xs" isWrapping justify="flex-end">
      <Text variant="caption" color="danger" role="alert">
        {t(message.status === 'refused' ? 'messages.errors.notAccepted' : 'messages.failed')}
      </Text>
      <Row gap="xxs">
        <Button
          label={t('messages.retry')}
          variant="ghost"
          size="small"
          onPress={() => requireMember(() => onRetry(message))}
        />
        <Button
          label={t('common.actions.delete')}
          variant="ghost"
          size="small"
          onPress={confirmDiscard}
        />
      </Row>
    </Row>
  );
}
