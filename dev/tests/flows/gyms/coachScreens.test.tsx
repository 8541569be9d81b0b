import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createMember, readCollection, readDocument, writeDocuments } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { buildGym, buildMembership, buildSharedEntry } from '../../support/gymsDocuments';
import { confirmDialog, pressButton, typeText } from '../../support/screenActions';

const MULTI_LAUNCH_TIMEOUT_MS = 180_000;

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/proof.jpg' }] }),
}));
// The image manipulator is native code.
jest.mock('@onetwo/frontend/services/media/preparePhoto', () => ({
  preparePhoto: async () => ({
    fileName: 'proof.jpg',
    thumbnailFileName: 'thumbnail.jpg',
    width: 4,
    height: 3,
  }),
}));

async function waitForNotification(uid: string, type: string) {
  await waitFor(async () =>
    expect(await readCollection(`users/${uid}/notifications`)).toContainEqual(
      expect.objectContaining({ type }),
    ),
  );
}

beforeEach(() =>
  Promise.all([
    createMember('boxer'),
    createMember('coach', { roles: ['member', 'coach'], coachedGymIds: ['gym'] }),
    writeDocuments({ 'gyms/gym': buildGym({ coachIds: ['coach'] }) }),
  ]),
);

it(
  'acceptance 11: an approved member appears among the verified members and is notified',
  async () => {
    await writeDocuments({ 'gyms/gym/memberships/boxer': buildMembership('boxer', 'pending') });
    const coachApp = await launchApp({ login: 'coach', url: '/gyms/gym/coach' });
    await pressButton('Approve');
    await screen.findByText('No new requests');
    await coachApp.killApp();

    await launchApp({ login: 'boxer', url: '/gyms/gym/members' });
    expect(await screen.findByText('boxer')).toBeOnTheScreen();
    act(() => router.push('/notifications'));
    expect(await screen.findByText('Your gym membership was approved.')).toBeOnTheScreen();
  },
  MULTI_LAUNCH_TIMEOUT_MS,
);

it('keeps a notice that fails to send, and posts it once on the retry', async () => {
  const { services } = await launchApp({ login: 'coach', url: '/gyms/gym/coach' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Notices' }));
  await pressButton('Write notice');
  await typeText('Title', 'Closed on Monday');
  await typeText('Text', 'See you on Tuesday.');
  await setOnline(services, false);
  await pressButton('Post');
  await screen.findByText("Can't reach the server. Check your connection.");

  await setOnline(services, true);
  await pressButton('Post');

  expect(await screen.findByText('Closed on Monday')).toBeOnTheScreen();
  expect(await readCollection('gyms/gym/notices')).toHaveLength(1);
});

describe("a coach's member list", () => {
  beforeEach(async () => {
    await Promise.all(['kim', 'lee'].map((uid) => createMember(uid, { gymIds: ['gym'] })));
    await writeDocuments({
      'gyms/gym/memberships/kim': buildMembership('kim', 'verified'),
      'gyms/gym/memberships/kim/private/application': { realName: '김원투', note: '' },
      'gyms/gym/memberships/lee': buildMembership('lee', 'verified'),
      'gyms/gym/memberships/lee/private/application': { realName: '이훅', note: '' },
      'trainingEntries/entry': buildSharedEntry('lee'),
    });
    await launchApp({ login: 'coach', url: '/gyms/gym/coach' });
    await screen.findByText('김원투');
  });

  it('is searched by real name', async () => {
    fireEvent.changeText(screen.getByLabelText('Name or nickname'), 'ㅇㅎ');
    await waitFor(() => expect(screen.queryByText('김원투')).toBeNull());
    expect(await screen.findByText('이훅')).toBeOnTheScreen();
  });

  it('narrows to the members who await feedback', async () => {
    fireEvent.press(screen.getByLabelText('Awaits feedback'));
    await waitFor(() => expect(screen.queryByText('김원투')).toBeNull());
    expect(await screen.findByText('이훅')).toBeOnTheScreen();
  });
});

it(
  'goes from a gym request through coach and member approval to feedback',
  async () => {
    await Promise.all([
      createMember('owner'),
      createMember('operator', { roles: ['member', 'operator'] }),
    ]);
    async function runAs(login: string, url: string, runSteps: () => Promise<unknown>) {
      const { killApp } = await launchApp({ login, url });
      await runSteps();
      await killApp();
    }

    await runAs('owner', '/gyms/request', async () => {
      await typeText('Gym name', '판교 복싱');
      await typeText('Neighbourhood', '삼평동');
      await pressButton('Send request');
      await screen.findByText('In review');
    });
    await runAs('operator', '/operator/gyms', async () => {
      await pressButton('Review');
      await typeText('Address', '판교역로 230');
      await typeText('Coordinates (latitude, longitude)', '37.4012, 127.1086');
      await pressButton('Approve and add');
      await screen.findByText('No requests waiting');
    });
    const [{ id: gymId }] = (await readCollection('gymRequests')) as [{ id: string }];

    await runAs('owner', `/gyms/${gymId}`, async () => {
      fireEvent.press(await screen.findByText("I am this gym's head coach"));
      await pressButton('Add a photo');
      fireEvent.press(await screen.findByText('Choose from library'));
      await screen.findByLabelText('Remove photo 1');
      await pressButton('Apply');
      await screen.findByText('Your coach application is in review');
    });
    await runAs('operator', '/operator/coaches', async () => {
      await pressButton('Approve');
      await confirmDialog('Verify this coach?', 'Approve');
      await screen.findByText('No applications waiting');
    });

    await runAs('boxer', `/gyms/${gymId}`, async () => {
      await pressButton('Request membership');
      await screen.findByText('Coaches will see your training log');
      await typeText('Real name', '김원투');
      await pressButton('Send request');
      await screen.findByText("Waiting for the coach's approval");
    });
    await waitForNotification('owner', 'membershipRequested');
    await writeDocuments({ 'trainingEntries/entry': buildSharedEntry('boxer') });

    await runAs('owner', `/gyms/${gymId}/coach`, async () => {
      await screen.findByText('김원투');
      await pressButton('Approve');
      await screen.findByText('No new requests');
      fireEvent.press(screen.getByRole('tab', { name: 'Members' }));
      fireEvent.press(await screen.findByText(/^Last workout/));
      await pressButton('Leave feedback');
      await typeText('Feedback', 'Keep your guard up');
      await pressButton('Send');
      await screen.findByText('Feedback sent.');
    });

    await waitForNotification('boxer', 'feedback');
    await launchApp({ login: 'boxer', url: '/entries/entry' });
    expect(await screen.findByText('Keep your guard up')).toBeOnTheScreen();
    expect(await readDocument('users/boxer')).toMatchObject({ gymIds: [gymId] });
  },
  MULTI_LAUNCH_TIMEOUT_MS,
);
