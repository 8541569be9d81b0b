import {
  gymRequestSchema,
  type ApproveGymRequestInput,
  type RejectRequestInput,
} from '@onetwo/domain/gyms/requests';
import type { BackendContext } from '../common/context';
import { createNotification } from '../notifications/createNotification';
import { decideRequest } from './decideRequest';
import { getGymReference } from './references';
import { createGymDocument, hasGymDetails } from './saveGym';

export async function approveGymRequest(
  context: BackendContext,
  { requestId, details }: ApproveGymRequestInput,
): Promise<void> {
  const gymReference = getGymReference(context, requestId);
  const request = await decideRequest({
    reference: context.firestore.doc(`gymRequests/${requestId}`),
    schema: gymRequestSchema,
    fields: { status: 'approved' },
    // The requester chose the id: create() fails instead of replacing a gym that has it.
    applyDecision: (transaction) => {
      transaction.create(gymReference, createGymDocument(details));
    },
    isRepeat: async (transaction) => hasGymDetails(await transaction.get(gymReference), details),
  });
  await createNotification(context, {
    recipientId: request.userId,
    cause: `gymRequest:${requestId}`,
    type: 'gymRequestApproved',
    actorId: null,
    path: `/gyms/${requestId}`,
    subject: details.name,
  });
}

export async function rejectGymRequest(
  context: BackendContext,
  { requestId, reason }: RejectRequestInput,
): Promise<void> {
  const request = await decideRequest({
    reference: context.firestore.doc(`gymRequests/${requestId}`),
    schema: gymRequestSchema,
    fields: { status: 'rejected', rejectionReason: reason },
    isRepeat: (_transaction, { rejectionReason }) => rejectionReason === reason,
  });
  await createNotification(context, {
    recipientId: request.userId,
    cause: `gymRequest:${requestId}`,
    type: 'gymRequestRejected',
    actorId: null,
    path: '/gyms/requests',
    subject: request.name,
  });
}
