import type { Profile } from '@onetwo/domain/account/profile';
import type { NoticeIdInput, SaveNoticeInput } from '@onetwo/domain/gyms/notice';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import type { DocumentChange } from '../common/triggers';
import { createNotification } from '../notifications/createNotification';
import { createRosterQuery, getGymReference } from './references';
import { fetchGym, requireCoachedGym } from './requireGym';

function getNoticeReference(context: BackendContext, input: NoticeIdInput): DocumentReference {
  return getGymReference(context, input.gymId).collection('notices').doc(input.noticeId);
}

/** Creates, edits or pins a notice. The app chooses `noticeId`, so a retry cannot duplicate it. */
export async function saveNotice(
  context: BackendContext,
  input: SaveNoticeInput,
  caller: Profile,
): Promise<void> {
  await requireCoachedGym(context, input.gymId, caller.id);
  const reference = getNoticeReference(context, input);
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const createdAt = snapshot.get('createdAt') ?? FieldValue.serverTimestamp();
    transaction.set(reference, { ...input.content, createdAt });
  });
}

export async function deleteNotice(
  context: BackendContext,
  input: NoticeIdInput,
  caller: Profile,
): Promise<void> {
  await requireCoachedGym(context, input.gymId, caller.id);
  await getNoticeReference(context, input).delete();
}

export async function notifyMembersOfNotice(
  context: BackendContext,
  { params, before, after }: DocumentChange<NoticeIdInput>,
): Promise<void> {
  if (before.exists || !after.exists) return;
  const gym = await fetchGym(context, params.gymId);
  if (!gym) return;
  const roster = await createRosterQuery(context, gym.id).select().get();
  const recipientIds = roster.docs.map(({ id }) => id).filter((id) => !gym.coachIds.includes(id));
  await Promise.all(
    recipientIds.map((recipientId) =>
      createNotification(context, {
        recipientId,
        cause: `gymNotice:${gym.id}:${params.noticeId}`,
        type: 'gymNotice',
        actorId: null,
        path: `/gyms/${gym.id}/notices`,
        subject: gym.name,
      }),
    ),
  );
}
