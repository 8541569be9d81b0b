import { outboxMessageSchema, type OutboxMessage } from '@onetwo/domain/messages/outbox';
import * as z from 'zod';
import { defineStoredValue } from '../../lib/database/storedValues';

/** The outbox is read once a launch, so a message that is still `sending` was interrupted. */
function failInterruptedMessage(message: OutboxMessage): OutboxMessage {
  return message.status === 'sending' ? { ...message, status: 'failed' } : message;
}

export const storedOutbox = defineStoredValue(
  'messageOutbox',
  z.array(outboxMessageSchema.transform(failInterruptedMessage)),
);
