import { getSeoulDate } from '@onetwo/domain/common/calendar';
import type { Gym } from '@onetwo/domain/gyms/gym';
import { membershipSchema, type Membership } from '@onetwo/domain/gyms/membership';
import type { BackendContext } from '../common/context';
import { countDocuments, parseSnapshot } from '../common/documents';
import { reconcileFields } from '../common/reconcileFields';
import type { DocumentChange } from '../common/triggers';
import { createNotification } from '../notifications/createNotification';
import { createRosterQuery, getGymReference, getUserReference } from './references';
import { fetchGym } from './requireGym';

async function notifyCoaches(
  context: BackendContext,
  gym: Gym,
  { userId, createdAt }: Membership,
): Promise<void> {
  if (!(await getUserReference(context, userId).get()).exists) return;
  await Promise.all(
    gym.coachIds.map((coachId) =>
      createNotification(context, {
        recipientId: coachId,
        // Cancelling and requesting again notifies at most once a day.
        cause: `membershipRequested:${gym.id}:${userId}:${getSeoulDate(createdAt)}`,
        type: 'membershipRequested',
        actorId: userId,
        path: `/gyms/${gym.id}/coach`,
        subject: gym.name,
      }),
    ),
  );
}

function notifyApplicant(context: BackendContext, gym: Gym, membership: Membership): Promise<void> {
  const type = membership.status === 'verified' ? 'membershipApproved' : 'membershipRejected';
  return createNotification(context, {
    recipientId: membership.userId,
    cause: `${type}:${gym.id}:${membership.createdAt}`,
    type,
    actorId: null,
    path: `/gyms/${gym.id}`,
    subject: gym.name,
  });
}

/** Recounts the gym's members, and tells the coaches of a request or the applicant of a decision. */
export async function handleMembershipChange(
  context: BackendContext,
  { params: { gymId }, before, after }: DocumentChange<{ gymId: string }>,
): Promise<void> {
  await reconcileFields(getGymReference(context, gymId), async () => ({
    memberCount: await countDocuments(createRosterQuery(context, gymId)),
  }));

  const membership = parseSnapshot(after, membershipSchema);
  if (!membership || membership.status === before.get('status')) return;
  const gym = await fetchGym(context, gymId);
  if (!gym || gym.coachIds.includes(membership.userId)) return;
  if (membership.status === 'pending') await notifyCoaches(context, gym, membership);
  else await notifyApplicant(context, gym, membership);
}
