import type { Profile } from '@onetwo/domain/account/profile';
import { AppError } from '@onetwo/domain/common/errors';
import type { GymIdInput, GymUserInput } from '@onetwo/domain/gyms/gym';
import {
  canDecideMembership,
  membershipSchema,
  type DecideMembershipsInput,
  type Membership,
} from '@onetwo/domain/gyms/membership';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import { createNotification } from '../notifications/createNotification';
import { getApplicationReference, getMembershipReference, getUserReference } from './references';
import { requireCoachedGym } from './requireGym';

/** Skips a request that was cancelled or decided meanwhile, so that the others still go through. */
export async function decideMemberships(
  context: BackendContext,
  { gymId, userIds, status }: DecideMembershipsInput,
  caller: Profile,
): Promise<void> {
  await requireCoachedGym(context, gymId, caller.id);
  const references = [...new Set(userIds)].map((userId) =>
    getMembershipReference(context, gymId, userId),
  );
  await context.firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...references)) {
      const membership = parseSnapshot(snapshot, membershipSchema);
      if (!membership || !canDecideMembership(membership.status, status)) continue;
      transaction.update(snapshot.ref, { status, decidedAt: FieldValue.serverTimestamp() });
      if (status === 'verified') {
        transaction.update(getUserReference(context, snapshot.id), {
          gymIds: FieldValue.arrayUnion(gymId),
        });
      }
    }
  });
}

/**
 * Deletes a membership, its application and the profile's link in one transaction, so that the
 * coaches' access ends with it. Refuses a status outside `allowedStatuses`. Returns what it deleted.
 */
export function deleteMembership(
  context: BackendContext,
  { gymId, userId }: GymUserInput,
  allowedStatuses: Membership['status'][],
): Promise<Membership | null> {
  const membershipReference = getMembershipReference(context, gymId, userId);
  const userReference = getUserReference(context, userId);
  return context.firestore.runTransaction(async (transaction) => {
    const [snapshot, userSnapshot] = await transaction.getAll(membershipReference, userReference);
    const membership = parseSnapshot(snapshot, membershipSchema);
    if (!membership) return null;
    if (!allowedStatuses.includes(membership.status)) {
      throw new AppError('gyms.errors.alreadyDecided');
    }
    transaction.delete(membershipReference).delete(getApplicationReference(membershipReference));
    if (userSnapshot?.exists) {
      transaction.update(userReference, { gymIds: FieldValue.arrayRemove(gymId) });
    }
    return membership;
  });
}

/** Cancels a request or ends a membership. A rejection stays, so that it cannot be sent again. */
export async function leaveGym(
  context: BackendContext,
  { gymId }: GymIdInput,
  userId: string,
): Promise<void> {
  await deleteMembership(context, { gymId, userId }, ['pending', 'verified']);
}

export async function removeMember(
  context: BackendContext,
  input: GymUserInput,
  caller: Profile,
): Promise<void> {
  const gym = await requireCoachedGym(context, input.gymId, caller.id);
  if (gym.coachIds.includes(input.userId)) throw new AppError('common.errors.forbidden');
  const membership = await deleteMembership(context, input, ['verified']);
  if (!membership) return;
  await createNotification(context, {
    recipientId: input.userId,
    cause: `membershipRemoved:${gym.id}:${membership.createdAt}`,
    type: 'membershipRemoved',
    actorId: null,
    path: `/gyms/${gym.id}`,
    subject: gym.name,
  });
}
