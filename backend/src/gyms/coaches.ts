import { profileSchema } from '@onetwo/domain/account/profile';
import { AppError } from '@onetwo/domain/common/errors';
import { gymSchema, type GymUserInput } from '@onetwo/domain/gyms/gym';
import {
  coachApplicationSchema,
  type CoachApplication,
  type RejectRequestInput,
  type RequestIdInput,
} from '@onetwo/domain/gyms/requests';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import { createNotification } from '../notifications/createNotification';
import { decideRequest } from './decideRequest';
import { deleteMembership } from './memberships';
import { getGymReference, getMembershipReference, getUserReference } from './references';
import { requireGym } from './requireGym';

/** A coach is a verified member too, which gives them the gym's badge. */
async function addCoach(
  context: BackendContext,
  transaction: Transaction,
  { gymId, userId }: GymUserInput,
): Promise<void> {
  const gymReference = getGymReference(context, gymId);
  const userReference = getUserReference(context, userId);
  const snapshots = await transaction.getAll(gymReference, userReference);
  if (!snapshots.every(({ exists }) => exists)) throw new AppError('common.errors.notFound');
  transaction.update(gymReference, {
    coachIds: FieldValue.arrayUnion(userId),
    updatedAt: FieldValue.serverTimestamp(),
  });
  transaction.update(userReference, {
    gymIds: FieldValue.arrayUnion(gymId),
    coachedGymIds: FieldValue.arrayUnion(gymId),
    roles: FieldValue.arrayUnion('coach'),
  });
  const now = FieldValue.serverTimestamp();
  transaction.set(getMembershipReference(context, gymId, userId), {
    gymId,
    userId,
    status: 'verified',
    createdAt: now,
    decidedAt: now,
  });
}

/** The `coach` role goes with the last coached gym. */
export function removeCoach(
  context: BackendContext,
  { gymId, userId }: GymUserInput,
): Promise<void> {
  const gymReference = getGymReference(context, gymId);
  const userReference = getUserReference(context, userId);
  return context.firestore.runTransaction(async (transaction) => {
    const [gymSnapshot, userSnapshot] = await transaction.getAll(gymReference, userReference);
    if (!parseSnapshot(gymSnapshot, gymSchema)?.coachIds.includes(userId)) return;
    transaction.update(gymReference, {
      coachIds: FieldValue.arrayRemove(userId),
      updatedAt: FieldValue.serverTimestamp(),
    });
    const profile = parseSnapshot(userSnapshot, profileSchema);
    if (profile) {
      const coachedGymIds = profile.coachedGymIds.filter((id) => id !== gymId);
      const roles = profile.roles.filter((role) => role !== 'coach' || coachedGymIds.length > 0);
      transaction.update(userReference, { coachedGymIds, roles });
    }
  });
}

async function notifyApplicant(
  context: BackendContext,
  { id, gymId, userId }: CoachApplication,
  type: 'coachApproved' | 'coachRejected',
): Promise<void> {
  await createNotification(context, {
    recipientId: userId,
    cause: `coachApplication:${id}`,
    type,
    actorId: null,
    path: `/gyms/${gymId}`,
    subject: (await requireGym(context, gymId)).name,
  });
}

export async function approveCoachApplication(
  context: BackendContext,
  { requestId }: RequestIdInput,
): Promise<void> {
  const application = await decideRequest({
    reference: context.firestore.doc(`coachApplications/${requestId}`),
    schema: coachApplicationSchema,
    fields: { status: 'approved', proofPhotoKey: null },
    applyDecision: (transaction, request) => addCoach(context, transaction, request),
  });
  await notifyApplicant(context, application, 'coachApproved');
}

export async function rejectCoachApplication(
  context: BackendContext,
  { requestId, reason }: RejectRequestInput,
): Promise<void> {
  const application = await decideRequest({
    reference: context.firestore.doc(`coachApplications/${requestId}`),
    schema: coachApplicationSchema,
    fields: { status: 'rejected', rejectionReason: reason, proofPhotoKey: null },
    isRepeat: (_transaction, { rejectionReason }) => rejectionReason === reason,
  });
  await notifyApplicant(context, application, 'coachRejected');
}

export async function revokeCoach(context: BackendContext, input: GymUserInput): Promise<void> {
  const gym = await requireGym(context, input.gymId);
  if (!gym.coachIds.includes(input.userId)) return;
  // The position goes last, so that a retry after a failure repeats every step.
  await deleteMembership(context, input, ['pending', 'verified', 'rejected']);
  await createNotification(context, {
    recipientId: input.userId,
    cause: `coachRevoked:${gym.id}:${gym.updatedAt}`,
    type: 'coachRevoked',
    actorId: null,
    path: `/gyms/${gym.id}`,
    subject: gym.name,
  });
  await removeCoach(context, input);
}
