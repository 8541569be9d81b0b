import { getErrorReason } from '@onetwo/frontend/lib/errors';
import { callGymFunction } from '@onetwo/frontend/services/gyms/callGymFunction';
import { DIRECTORY_PAGE_SIZE, syncGymDirectory } from '@onetwo/frontend/services/gyms/directory';
import { createFeedback } from '@onetwo/frontend/services/gyms/feedback';
import { requestMembership } from '@onetwo/frontend/services/gyms/memberships';
import { submitGymRequest } from '@onetwo/frontend/services/gyms/requests';
import {
  fetchMemberActivity,
  fetchSharedEntryPage,
} from '@onetwo/frontend/services/gyms/sharedEntries';
import { Timestamp } from 'firebase/firestore/lite';
import { createMember, readCollection, writeDocuments } from '../../support/admin';
import { createDocuments } from '../../support/community';
import { createDevice } from '../../support/device';
import { buildGym, buildMembership, buildSharedEntry } from '../../support/gymsDocuments';

const FEEDBACK = {
  id: 'feedback',
  coachId: 'coach',
  entryOwnerId: 'boxer',
  body: '가드를 올리세요',
};

function startServices(uid?: string) {
  return createDevice().startServices(uid);
}

describe('the directory', () => {
  // A cursor that is rounded to milliseconds would read this gym again.
  beforeEach(() =>
    writeDocuments({
      'gyms/gym': buildGym({ updatedAt: new Timestamp(1_700_000_000, 123_456_000) }),
    }),
  );

  it('reads no gym when nothing has changed', async () => {
    const services = await startServices();
    const storedDirectory = JSON.parse(JSON.stringify(await syncGymDirectory(services)));
    expect(await syncGymDirectory(services, storedDirectory)).toBe(storedDirectory);
  });

  it('reads only the gym that has changed', async () => {
    const services = await startServices();
    const { cursor } = await syncGymDirectory(services);
    await writeDocuments({ 'gyms/added': buildGym() });
    expect((await syncGymDirectory(services, { gyms: [], cursor })).gyms).toMatchObject([
      { id: 'added' },
    ]);
  });

  it('reads gyms with one timestamp on both sides of a page boundary', async () => {
    const services = await startServices();
    // The emulator loses messages of a large first response on a connection.
    const { cursor } = await syncGymDirectory(services);
    const [gym, gymCount] = [buildGym(), DIRECTORY_PAGE_SIZE + 1];
    await writeDocuments(createDocuments(gymCount, (index) => [`gyms/${index}`, gym]));
    expect((await syncGymDirectory(services, { gyms: [], cursor })).gyms).toHaveLength(gymCount);
  });

  it('skips a malformed gym', async () => {
    await writeDocuments({ 'gyms/malformed': buildGym({ lat: 'north' }) });
    expect((await syncGymDirectory(await startServices())).gyms).toMatchObject([{ id: 'gym' }]);
  });
});

describe('a write that is repeated after a lost acknowledgement', () => {
  beforeEach(() =>
    Promise.all([createMember('boxer'), writeDocuments({ 'gyms/gym': buildGym() })]),
  );

  it('leaves one membership request', async () => {
    const services = await startServices('boxer');
    const sendRequest = () =>
      requestMembership(
        services,
        { gymId: 'gym', userId: 'boxer' },
        { realName: '김원투', note: '' },
      );
    await sendRequest();
    await sendRequest();
    expect(await readCollection('gyms/gym/memberships')).toMatchObject([{ status: 'pending' }]);
  });

  it('leaves one gym request', async () => {
    const services = await startServices('boxer');
    const request = {
      userId: 'boxer',
      name: '판교 복싱 🥊',
      neighbourhood: '<b>삼평동</b>',
      address: '',
    };
    await submitGymRequest(services, 'request', request);
    await submitGymRequest(services, 'request', request);
    expect(await readCollection('gymRequests')).toMatchObject([request]);
  });
});

describe("a coach's view of a member", () => {
  beforeEach(() =>
    Promise.all([
      createMember('boxer', { gymIds: ['gym'] }),
      createMember('coach', { roles: ['member', 'coach'], coachedGymIds: ['gym'] }),
      writeDocuments({
        'gyms/gym/memberships/boxer': buildMembership('boxer', 'verified'),
        'trainingEntries/shared': buildSharedEntry('boxer', { date: '2027-01-08' }),
        'trainingEntries/private': buildSharedEntry('boxer', {
          date: '2027-01-09',
          visibility: 'private',
        }),
      }),
    ]),
  );

  it('dates the last workout by shared entries alone', async () => {
    expect(await fetchMemberActivity(await startServices('coach'), 'boxer', 'coach')).toEqual({
      lastSharedDate: '2027-01-08',
      isAwaitingFeedback: true,
    });
  });

  it('stops awaiting feedback once the coach has written some', async () => {
    const services = await startServices('coach');
    await createFeedback(services, 'shared', FEEDBACK);
    expect(await fetchMemberActivity(services, 'boxer', 'coach')).toMatchObject({
      isAwaitingFeedback: false,
    });
  });

  it('ends as soon as the member has left the gym', async () => {
    const services = await startServices('coach');
    await callGymFunction(await startServices('boxer'), 'leaveGym', { gymId: 'gym' });
    expect(await fetchSharedEntryPage(services, 'boxer', null).catch(getErrorReason)).toBe(
      'common.errors.forbidden',
    );
  });
});
