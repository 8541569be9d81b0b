import { fetchDocuments } from '@onetwo/backend/common/documents';
import { getClassSlotId } from '@onetwo/backend/gyms/timetable';
import { profileSchema, type Profile } from '@onetwo/domain/account/profile';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@onetwo/domain/common/durations';
import { getTimestampBefore, type SeedContext } from './context';
import { CLASSES_BY_GYM_ID, FEEDBACK_BY_ENTRY_ID, NOTICES_BY_GYM_ID } from './gyms/content';
import { SEED_GYMS } from './gyms/directory';
import { seedMemberships } from './gyms/memberships';
import { seedOperatorRequests } from './gyms/requests';

function seedDirectory(context: SeedContext, profiles: Profile[]): void {
  for (const [id, name, neighbourhood, street, lat, lng] of SEED_GYMS) {
    const district = neighbourhood.split(' ').slice(0, -1).join(' ');
    context.setDocument(`gyms/${id}`, {
      name,
      neighbourhood,
      address: `${district} ${street}`,
      lat,
      lng,
      coachIds: profiles
        .filter((profile) => profile.coachedGymIds.includes(id))
        .map((profile) => profile.id),
      memberCount: profiles.filter((profile) => profile.gymIds.includes(id)).length,
      updatedAt: getTimestampBefore(context, 0),
    });
  }
}

function seedNotices(context: SeedContext): void {
  for (const [gymId, notices] of Object.entries(NOTICES_BY_GYM_ID)) {
    notices.forEach((notice, index) => {
      const createdAt = getTimestampBefore(context, 5 * HOUR_MS + index * 4 * DAY_MS);
      context.setDocument(`gyms/${gymId}/notices/notice-${index}`, { ...notice, createdAt });
    });
  }
}

function seedTimetables(context: SeedContext): void {
  for (const [gymId, classes] of Object.entries(CLASSES_BY_GYM_ID)) {
    const slots = classes.flatMap(({ weekdays, ...content }) =>
      weekdays.map((weekday) => ({ ...content, weekday })),
    );
    for (const slot of slots)
      context.setDocument(`gyms/${gymId}/classSlots/${getClassSlotId(slot)}`, slot);
  }
}

function seedFeedback(context: SeedContext): void {
  for (const [entryId, body] of Object.entries(FEEDBACK_BY_ENTRY_ID)) {
    context.setDocument(`trainingEntries/${entryId}/feedback/feedback-0`, {
      coachId: 'coach',
      entryOwnerId: entryId.replace(/^entry-|-\d+$/g, ''),
      body,
      createdAt: getTimestampBefore(context, 20 * MINUTE_MS),
    });
  }
}

export async function seedGyms(context: SeedContext): Promise<void> {
  const profiles = await fetchDocuments(context.firestore.collection('users'), profileSchema);
  seedDirectory(context, profiles);
  seedMemberships(context, profiles);
  seedNotices(context);
  seedTimetables(context);
  seedFeedback(context);
  await seedOperatorRequests(context);
}
