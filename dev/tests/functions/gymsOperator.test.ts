import { removeUserFromGyms } from '@onetwo/backend/gyms/removeUserFromGyms';
import {
  callAs,
  context,
  getRefusalReason,
  listNotificationTypes,
  readCollection,
  readDocument,
  writeDocuments,
} from '../support/functions';
import {
  buildCoachApplication,
  buildFeedback,
  buildGymRequest,
  buildMembership,
  GYM_DETAILS,
} from '../support/gymsDocuments';
import { createGymCast } from '../support/gymsFunctions';

const APPROVAL = { requestId: 'request', details: GYM_DETAILS };
const REJECTION = { requestId: 'request', reason: '확인할 수 없어요' };

function callAsOperator(name: string, input: object) {
  return callAs('operator', `gyms-${name}`, input);
}

beforeEach(async () => {
  await createGymCast();
  await writeDocuments({
    'gymRequests/request': buildGymRequest('applicant'),
    'coachApplications/request': buildCoachApplication('applicant'),
  });
});

it.each([
  ['saveGym', { gymId: 'gym', details: GYM_DETAILS }],
  ['approveGymRequest', APPROVAL],
  ['rejectGymRequest', REJECTION],
  ['approveCoachApplication', APPROVAL],
  ['rejectCoachApplication', REJECTION],
  ['revokeCoach', { gymId: 'otherGym', userId: 'otherCoach' }],
])('refuses %s from a coach', async (name, input) => {
  expect(await getRefusalReason(callAs('coach', `gyms-${name}`, input))).toBe(
    'common.errors.forbidden',
  );
});

it.each([
  ['approveGymRequest', APPROVAL, 'gymRequestApproved'],
  ['rejectGymRequest', REJECTION, 'gymRequestRejected'],
  ['approveCoachApplication', APPROVAL, 'coachApproved'],
  ['rejectCoachApplication', REJECTION, 'coachRejected'],
])('notifies the requester once when %s is repeated', async (name, input, type) => {
  await callAsOperator(name, input);
  await callAsOperator(name, input);
  expect(await listNotificationTypes('applicant')).toEqual([type]);
});

it.each([
  ['approveGymRequest', APPROVAL, { details: { ...GYM_DETAILS, address: '정자일로 1' } }],
  ['rejectGymRequest', REJECTION, { reason: '중복이에요' }],
  ['rejectCoachApplication', REJECTION, { reason: '사진이 흐려요' }],
])('refuses a repeat of %s whose content was edited', async (name, input, changes) => {
  await callAsOperator(name, input);
  expect(await getRefusalReason(callAsOperator(name, { ...input, ...changes }))).toBe(
    'common.errors.alreadyReceived',
  );
});

describe('gym requests', () => {
  it("creates the gym with the operator's details", async () => {
    await callAsOperator('approveGymRequest', APPROVAL);
    const { coordinates, ...details } = GYM_DETAILS;
    expect(await readDocument('gyms/request')).toMatchObject({
      ...details,
      ...coordinates,
      coachIds: [],
      memberCount: 0,
    });
  });

  it('stores the reason for a rejection', async () => {
    await callAsOperator('rejectGymRequest', REJECTION);
    expect(await readDocument('gymRequests/request')).toMatchObject({
      status: 'rejected',
      rejectionReason: REJECTION.reason,
    });
  });

  it('refuses to approve what another operator rejected', async () => {
    await callAsOperator('rejectGymRequest', REJECTION);
    expect(await getRefusalReason(callAsOperator('approveGymRequest', APPROVAL))).toBe(
      'gyms.errors.alreadyDecided',
    );
  });

  it('does not replace a gym whose id the request reuses', async () => {
    await writeDocuments({ 'gymRequests/gym': buildGymRequest('applicant') });
    await expect(
      callAsOperator('approveGymRequest', { ...APPROVAL, requestId: 'gym' }),
    ).rejects.toThrow('ALREADY_EXISTS');
    expect(await readDocument('gyms/gym')).toMatchObject({ name: '강남복싱' });
  });
});

describe('editing a gym', () => {
  it('keeps its coaches and members, and marks it for the next sync', async () => {
    await callAsOperator('saveGym', { gymId: 'gym', details: GYM_DETAILS });
    const gym = await readDocument('gyms/gym');
    expect(gym).toMatchObject({ name: GYM_DETAILS.name, coachIds: ['coach'], memberCount: 2 });
    expect(gym?.updatedAt.toMillis()).toBeGreaterThan(0);
  });

  it('refuses coordinates outside Korea', async () => {
    const details = { ...GYM_DETAILS, coordinates: { lat: 0, lng: 0 } };
    expect(await getRefusalReason(callAsOperator('saveGym', { gymId: 'gym', details }))).toBe(
      'gyms.errors.coordinatesOutsideKorea',
    );
  });
});

describe('coaches', () => {
  it('makes an approved applicant a coach and a member of the gym', async () => {
    await callAsOperator('approveCoachApplication', APPROVAL);
    expect(await readDocument('gyms/gym')).toMatchObject({ coachIds: ['coach', 'applicant'] });
    expect(await readDocument('users/applicant')).toMatchObject({
      roles: ['member', 'coach'],
      coachedGymIds: ['gym'],
      gymIds: ['gym'],
    });
  });

  it.each(['approveCoachApplication', 'rejectCoachApplication'])(
    'clears the proof photo in %s',
    async (name) => {
      await callAsOperator(name, REJECTION);
      expect(await readDocument('coachApplications/request')).toMatchObject({
        proofPhotoKey: null,
      });
    },
  );

  it('does not restore a revoked coach when the old approval is repeated', async () => {
    await callAsOperator('approveCoachApplication', APPROVAL);
    await callAsOperator('revokeCoach', { gymId: 'gym', userId: 'applicant' });
    await callAsOperator('approveCoachApplication', APPROVAL);
    expect(await readDocument('gyms/gym')).toMatchObject({ coachIds: ['coach'] });
  });

  it('takes the role and the badge from a revoked coach, and notifies them', async () => {
    await callAsOperator('revokeCoach', { gymId: 'gym', userId: 'coach' });
    expect(await readDocument('users/coach')).toMatchObject({
      roles: ['member'],
      coachedGymIds: [],
      gymIds: [],
    });
    expect(await listNotificationTypes('coach')).toEqual(['coachRevoked']);
  });

  it('keeps the role of a coach who has another gym', async () => {
    await writeDocuments({ 'users/coach': { coachedGymIds: ['gym', 'otherGym'] } });
    await callAsOperator('revokeCoach', { gymId: 'gym', userId: 'coach' });
    expect(await readDocument('users/coach')).toMatchObject({
      roles: ['member', 'coach'],
      coachedGymIds: ['otherGym'],
    });
  });
});

it('removes every trace of a user whose profile is already deleted', async () => {
  await writeDocuments({
    'gyms/otherGym/memberships/coach': buildMembership('coach', 'rejected', 'otherGym'),
    'gyms/otherGym/memberships/coach/private/application': { realName: '박관장', note: '' },
    'gymRequests/request': buildGymRequest('coach'),
    'coachApplications/request': buildCoachApplication('coach'),
    'trainingEntries/entry/feedback/first': buildFeedback('coach'),
  });
  await context.firestore.doc('users/coach').delete();

  await removeUserFromGyms(context, 'coach');

  const emptiedPaths = [
    'gyms/otherGym/memberships',
    'gyms/otherGym/memberships/coach/private',
    'gymRequests',
    'coachApplications',
    'trainingEntries/entry/feedback',
  ];
  expect((await Promise.all(emptiedPaths.map(readCollection))).flat()).toEqual([]);
  expect(await readDocument('gyms/gym')).toMatchObject({ coachIds: [] });
});
