import { CLASS_SLOT_MAX_COUNT } from '@onetwo/domain/gyms/timetable';
import {
  callAs,
  createMember,
  getRefusalReason,
  listNotificationTypes,
  readCollection,
  readDocument,
  writeAndDeliver,
  writeDocuments,
  writeWithoutDelivery,
} from '../support/functions';
import { buildFeedback, buildMembership, buildSharedEntry } from '../support/gymsDocuments';
import { createGymCast } from '../support/gymsFunctions';

const APPLICANT_PATH = 'gyms/gym/memberships/applicant';
const NOTICE = { title: '휴관 안내', body: '월요일은 쉽니다.', isPinned: false };
const SCHEDULE = { title: '입문반', start: '19:00', end: '20:00', weekdays: [1] };

function callAsCoach(name: string, input: object) {
  return callAs('coach', `gyms-${name}`, { gymId: 'gym', ...input });
}

function decideMemberships(status: string, userIds = ['applicant']) {
  return callAsCoach('decideMemberships', { userIds, status });
}

function saveClass(changes: object, replacedSlotId: string | null = null) {
  return callAsCoach('saveClass', { schedule: { ...SCHEDULE, ...changes }, replacedSlotId });
}

async function listSlots() {
  const slots = await readCollection('gyms/gym/classSlots');
  return slots.map(({ weekday, start }) => `${weekday} ${start}`).sort();
}

beforeEach(createGymCast);

it.each([
  ['decideMemberships', { userIds: ['applicant'], status: 'verified' }],
  ['removeMember', { userId: 'boxer' }],
  ['saveNotice', { noticeId: 'notice', content: NOTICE }],
  ['deleteNotice', { noticeId: 'notice' }],
  ['saveClass', { schedule: SCHEDULE, replacedSlotId: null }],
  ['deleteClassSlot', { slotId: 'slot' }],
])(
  "refuses %s from a member, another gym's coach, an operator and a former coach",
  async (name, input) => {
    await callAs('operator', 'gyms-revokeCoach', { gymId: 'gym', userId: 'coach' });
    for (const uid of ['boxer', 'otherCoach', 'operator', 'coach']) {
      expect(await getRefusalReason(callAs(uid, `gyms-${name}`, { gymId: 'gym', ...input }))).toBe(
        'common.errors.forbidden',
      );
    }
  },
);

describe('deciding memberships', () => {
  it('approves several requests and skips one that was cancelled', async () => {
    await createMember('second');
    await writeDocuments({ 'gyms/gym/memberships/second': buildMembership('second', 'pending') });
    await decideMemberships('verified', ['applicant', 'otherCoach', 'second']);
    const profiles = await Promise.all(
      ['applicant', 'otherCoach', 'second'].map((uid) => readDocument(`users/${uid}`)),
    );
    expect(profiles.map((profile) => profile?.gymIds)).toEqual([['gym'], [], ['gym']]);
  });

  it('gives a rejected applicant no gym', async () => {
    await decideMemberships('rejected');
    expect(await readDocument(APPLICANT_PATH)).toMatchObject({ status: 'rejected' });
    expect(await readDocument('users/applicant')).toMatchObject({ gymIds: [] });
  });

  it('reverses a rejection', async () => {
    await decideMemberships('rejected');
    await decideMemberships('verified');
    expect(await readDocument(APPLICANT_PATH)).toMatchObject({ status: 'verified' });
  });

  it('ignores a rejection that arrives after an approval', async () => {
    await decideMemberships('verified');
    await decideMemberships('rejected');
    expect(await readDocument(APPLICANT_PATH)).toMatchObject({ status: 'verified' });
  });

  it('leaves no gym on the profile when an approval races a cancellation', async () => {
    await Promise.all([
      decideMemberships('verified'),
      callAs('applicant', 'gyms-leaveGym', { gymId: 'gym' }),
    ]);
    expect(await readDocument('users/applicant')).toMatchObject({ gymIds: [] });
  });
});

describe('ending a membership', () => {
  it('clears the gym and the real name before leaveGym returns', async () => {
    await callAs('boxer', 'gyms-leaveGym', { gymId: 'gym' });
    expect(await readDocument('users/boxer')).toMatchObject({ gymIds: [] });
    expect(await readDocument('gyms/gym/memberships/boxer/private/application')).toBeUndefined();
  });

  it('lets a suspended member leave', async () => {
    await writeDocuments({ 'users/boxer': { suspended: true } });
    await callAs('boxer', 'gyms-leaveGym', { gymId: 'gym' });
    expect(await readDocument('gyms/gym/memberships/boxer')).toBeUndefined();
  });

  it('does not let an applicant erase a rejection', async () => {
    await decideMemberships('rejected');
    expect(await getRefusalReason(callAs('applicant', 'gyms-leaveGym', { gymId: 'gym' }))).toBe(
      'gyms.errors.alreadyDecided',
    );
  });

  it('notifies a removed member once when the removal is repeated', async () => {
    await callAsCoach('removeMember', { userId: 'boxer' });
    await callAsCoach('removeMember', { userId: 'boxer' });
    expect(await listNotificationTypes('boxer')).toEqual(['membershipRemoved']);
  });

  it('does not let a coach remove a coach', async () => {
    expect(await getRefusalReason(callAsCoach('removeMember', { userId: 'coach' }))).toBe(
      'common.errors.forbidden',
    );
  });
});

describe('the membership trigger', () => {
  it('notifies the coach once of a request that is cancelled and sent again', async () => {
    const membership = buildMembership('applicant', 'pending');
    for (const data of [null, membership, null, membership])
      await writeAndDeliver(APPLICANT_PATH, data);
    expect(await listNotificationTypes('coach')).toEqual(['membershipRequested']);
  });

  it.each([
    ['verified', 'membershipApproved'],
    ['rejected', 'membershipRejected'],
  ])('notifies the applicant once of the status %s', async (status, type) => {
    await writeAndDeliver(APPLICANT_PATH, { status });
    expect(await listNotificationTypes('applicant')).toEqual([type]);
  });

  it('counts members correctly when events arrive out of order', async () => {
    const deliverApproval = await writeWithoutDelivery(APPLICANT_PATH, { status: 'verified' });
    await writeAndDeliver(APPLICANT_PATH, null);
    await writeAndDeliver('gyms/gym/memberships/boxer', null);
    await deliverApproval();
    expect(await readDocument('gyms/gym')).toMatchObject({ memberCount: 1 });
  });

  it('does not make every device sync the gym again for a new member', async () => {
    await writeAndDeliver(APPLICANT_PATH, { status: 'verified' });
    const gym = await readDocument('gyms/gym');
    expect([gym?.memberCount, gym?.updatedAt.toMillis()]).toEqual([3, 0]);
  });
});

describe('notices', () => {
  it('keeps the date of a notice when it is pinned', async () => {
    await callAsCoach('saveNotice', { noticeId: 'notice', content: NOTICE });
    const notice = await readDocument('gyms/gym/notices/notice');
    await callAsCoach('saveNotice', { noticeId: 'notice', content: { ...NOTICE, isPinned: true } });
    expect(await readDocument('gyms/gym/notices/notice')).toEqual({ ...notice, isPinned: true });
  });

  it('deletes a notice', async () => {
    await callAsCoach('saveNotice', { noticeId: 'notice', content: NOTICE });
    await callAsCoach('deleteNotice', { noticeId: 'notice' });
    expect(await readCollection('gyms/gym/notices')).toEqual([]);
  });

  it('notifies verified members of a new notice, and not of its edit', async () => {
    await writeAndDeliver('gyms/gym/notices/notice', NOTICE);
    await writeAndDeliver('gyms/gym/notices/notice', { isPinned: true });
    expect(await Promise.all(['boxer', 'applicant', 'coach'].map(listNotificationTypes))).toEqual([
      ['gymNotice'],
      [],
      [],
    ]);
  });
});

describe('the timetable', () => {
  it('copies a class to other weekdays, once however often it is sent', async () => {
    await saveClass({});
    const [slot] = await readCollection('gyms/gym/classSlots');
    await saveClass({ weekdays: [1, 3, 5] }, slot!.id);
    await saveClass({ weekdays: [1, 3, 5] }, slot!.id);
    expect(await listSlots()).toEqual(['1 19:00', '3 19:00', '5 19:00']);
  });

  it('edits one weekday and leaves its copies', async () => {
    await saveClass({ weekdays: [1, 3] });
    const monday = (await readCollection('gyms/gym/classSlots')).find((slot) => slot.weekday === 1);
    await saveClass({ start: '18:30' }, monday!.id);
    expect(await listSlots()).toEqual(['1 18:30', '3 19:00']);
  });

  describe('a form that is submitted again', () => {
    function submitForm(changes: object) {
      const schedule = { ...SCHEDULE, ...changes };
      return callAsCoach('saveClass', { schedule, replacedSlotId: null, formId: 'form' });
    }

    it('replaces the slots of its earlier version', async () => {
      await submitForm({ weekdays: [1, 3] });
      await submitForm({ weekdays: [1], start: '18:30' });
      expect(await listSlots()).toEqual(['1 18:30']);
    });

    it('keeps an existing slot that its earlier version repeated', async () => {
      await saveClass({});
      await submitForm({ weekdays: [1, 3] });
      await submitForm({ weekdays: [5] });
      expect(await listSlots()).toEqual(['1 19:00', '5 19:00']);
    });
  });

  it('deletes a class', async () => {
    await saveClass({});
    const [slot] = await readCollection('gyms/gym/classSlots');
    await callAsCoach('deleteClassSlot', { slotId: slot!.id });
    expect(await listSlots()).toEqual([]);
  });

  it('refuses an end before its start', async () => {
    expect(await getRefusalReason(saveClass({ end: '18:00' }))).toBe('gyms.errors.endBeforeStart');
  });

  it('refuses a class beyond the limit', async () => {
    const paths = Array.from(
      { length: CLASS_SLOT_MAX_COUNT },
      (_, index) => `gyms/gym/classSlots/${index}`,
    );
    await writeDocuments(Object.fromEntries(paths.map((path) => [path, { weekday: 1 }])));
    expect(await getRefusalReason(saveClass({}))).toBe('gyms.errors.timetableFull');
  });
});

describe('feedback', () => {
  beforeEach(() => writeDocuments({ 'trainingEntries/entry': buildSharedEntry('boxer') }));

  it("notifies the entry's owner once, with a link to the entry", async () => {
    await writeAndDeliver('trainingEntries/entry/feedback/first', buildFeedback('coach'));
    expect(await readCollection('users/boxer/notifications')).toMatchObject([
      { type: 'feedback', actorId: 'coach', path: '/entries/entry' },
    ]);
  });

  it('does not notify of feedback that was deleted before its event arrived', async () => {
    const deliverCreation = await writeWithoutDelivery(
      'trainingEntries/entry/feedback/first',
      buildFeedback('coach'),
    );
    await writeAndDeliver('trainingEntries/entry/feedback/first', null);
    await deliverCreation();
    expect(await listNotificationTypes('boxer')).toEqual([]);
  });

  it.each([
    ['outlives an edit', { notes: '수정' }, 1],
    ['goes with a deletion', { deleted: true }, 0],
  ])('%s of its entry', async (_description, change, count) => {
    await writeDocuments({ 'trainingEntries/entry/feedback/first': buildFeedback('coach') });
    await writeAndDeliver('trainingEntries/entry', change);
    expect(await readCollection('trainingEntries/entry/feedback')).toHaveLength(count);
  });
});
