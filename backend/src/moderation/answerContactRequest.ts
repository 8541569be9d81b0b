import { AppError } from '@onetwo/domain/common/errors';
import { contactRequestSchema, type ContactAnswer } from '@onetwo/domain/moderation/contactRequest';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import { createNotification } from '../notifications/createNotification';

export async function answerContactRequest(
  context: BackendContext,
  { requestId, answerText }: ContactAnswer,
): Promise<void> {
  const reference = context.firestore.doc(`contactRequests/${requestId}`);
  const requesterId = await context.firestore.runTransaction(async (transaction) => {
    const request = parseSnapshot(await transaction.get(reference), contactRequestSchema);
    if (request === null) throw new AppError('common.errors.notFound');
    if (request.status === 'open') {
      const answeredAt = FieldValue.serverTimestamp();
      transaction.update(reference, { status: 'answered', answerText, answeredAt });
    } else if (request.answerText !== answerText) {
      throw new AppError('moderation.errors.alreadyAnswered');
    }
    return request.requesterId;
  });
  await createNotification(context, {
    recipientId: requesterId,
    cause: `contact:${requestId}`,
    type: 'contactAnswered',
    actorId: null,
    path: '/settings/contact',
    subject: '',
  });
}
