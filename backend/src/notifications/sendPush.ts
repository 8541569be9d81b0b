import { settingsSchema, type Locale } from '@onetwo/domain/account/settings';
import { isPushEnabled, type PushCategory } from '@onetwo/domain/notifications/pushCategory';
import { addDays } from 'date-fns/addDays';
import { logger } from 'firebase-functions/logger';
import type { BackendContext } from '../common/context';
import { fetchDocument } from '../common/documents';
import type { PushPayload } from '../common/ports';
import { createOnce } from './createOnce';

/** Outlasts the 24 hours for which a trigger is retried. A TTL policy then deletes the receipt. */
const RECEIPT_LIFETIME_DAYS = 7;

interface PushRequest {
  recipientId: string;
  /** Identifies the cause. One cause is pushed to a recipient at most once. */
  cause: string;
  category: PushCategory;
  createPayload: (locale: Locale) => PushPayload;
}

/** Pushes in the recipient's language, if their toggles allow it. A failure is only logged. */
export async function sendPush(
  { firestore, pushSender }: BackendContext,
  { recipientId, cause, category, createPayload }: PushRequest,
): Promise<void> {
  const recipientReference = firestore.doc(`users/${recipientId}`);
  const settingsReference = recipientReference.collection('private').doc('settings');
  const settings = await fetchDocument(settingsReference, settingsSchema);
  if (!settings || !isPushEnabled(category, settings.notifications)) return;

  // The receipt comes first: a lost push is still in the app, but a repeated one cannot be undone.
  const isFirstDelivery = await createOnce(recipientReference.collection('pushReceipts'), cause, {
    expiresAt: addDays(Date.now(), RECEIPT_LIFETIME_DAYS),
  });
  if (!isFirstDelivery) return;
  await pushSender
    .send(recipientId, createPayload(settings.locale))
    .catch((error) => logger.error(`Push of category ${category} failed`, error));
}
