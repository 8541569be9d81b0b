import { outboxMessageSchema, type OutboxMessage } from '@onetwo/domain/messages/outbox';
import * as z from 'zod';
import { defineStoredValue } from '../../lib/database/storedValues';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';

const storedOutbox = defineStoredValue('messageOutbox', z.array(outboxMessageSchema));

/** Returns the unsent messages of an earlier run. One that was being sent then has failed. */
export async function restoreOutbox(
  { databases }: Pick<Services, 'databases'>,
  uid: string,
): Promise<OutboxMessage[]> {
  const messages = await storedOutbox.read(databases, uid).catch((error) => {
    logError('Reading the message outbox failed', error);
    return null;
  });
  return (messages ?? []).map((message) =>
    message.status === 'sending' ? { ...message, status: 'failed' } : message,
  );
}

/** Never rejects: a message is still sent when SQLite cannot write. */
export function storeOutbox(
  { databases }: Pick<Services, 'databases'>,
  uid: string,
  messages: OutboxMessage[],
): Promise<void> {
  return storedOutbox
    .write(databases, uid, messages)
    .catch((error) => logError('Writing the message outbox failed', error));
}
