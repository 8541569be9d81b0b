import * as Location from 'expo-location';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { createMember, readCollection, readDocument, writeDocuments } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { buildGym, buildMembership, buildSharedEntry } from '../../support/gymsDocuments';
import { pressButton } from '../../support/screenActions';

const DEVICE_POSITION = { latitude: 35.163847, longitude: 129.158291 };
const MULTI_LAUNCH_TIMEOUT_MS = 180_000;
const NAME_ORDER = ['강남복싱', '마포 챔프', '해운대 파도'];

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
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

/** `promptResult` is what the user chooses if the system asks. */
function setLocationPermission(initialStatus: string, promptResult = initialStatus) {
  let status = initialStatus;
  const location = jest.mocked(Location);
  location.getForegroundPermissionsAsync.mockImplementation(async () => ({ status }) as never);
  location.requestForegroundPermissionsAsync.mockReset().mockImplementation(async () => {
    status = promptResult;
    return { status } as never;
  });
  location.getLastKnownPositionAsync.mockResolvedValue({ coords: DEVICE_POSITION } as never);
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function confirmDialog(name: string) {
  const dialog = await waitFor(() => screen.UNSAFE_getByProps({ role: 'alertdialog' }));
  fireEvent.press(within(dialog).getByRole('button', { name }));
}

/** FlashList reuses cells, so their order in the tree is not their order on the screen. */
function listGymNames() {
  const getCellTop = (node: ReturnType<typeof screen.getByTestId>): number =>
    node.props.style?.top ?? getCellTop(node.parent!);
  return screen
    .getAllByTestId('gym-name')
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((node) => node.props.children);
}

async function waitForNotification(uid: string, type: string) {
  await waitFor(async () =>
    expect(await readCollection(`users/${uid}/notifications`)).toContainEqual(
      expect.objectContaining({ type }),
    ),
  );
}

/** Records the address and body of every request, and returns a function that joins them. */
function recordRequests() {
  const spies = [
    jest.spyOn(XMLHttpRequest.prototype, 'open'),
    jest.spyOn(XMLHttpRequest.prototype, 'send'),
    jest.spyOn(globalThis, 'fetch'),
  ];
  return () => {
    const text = JSON.stringify(spies.map((spy) => spy.mock.calls));
    spies.forEach((spy) => spy.mockRestore());
    return text;
  };
}

beforeEach(async () => {
  setLocationPermission('undetermined', 'granted');
  await Promise.all([
    createMember('boxer'),
    createMember('coach', { roles: ['member', 'coach'], coachedGymIds: ['gym'] }),
    writeDocuments({
      'gyms/a-haeundae': buildGym({
        name: '해운대 파도',
        neighbourhood: '부산 우동',
        lat: 35.1622,
        lng: 129.1603,
      }),
      'gyms/b-mapo': buildGym({
        name: '마포 챔프',
        neighbourhood: '서울 망원동',
        lat: 37.5561,
        lng: 126.9058,
      }),
      'gyms/gym': buildGym({ coachIds: ['coach'] }),
    }),
  ]);
});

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

it('acceptance 12: with location denied, Distance is disabled and gyms are sorted by name', async () => {
  setLocationPermission('denied');
  await launchApp({ login: 'guest', url: '/gyms' });

  await waitFor(() => expect(listGymNames()).toEqual(NAME_ORDER));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Distance' })).toBeDisabled());
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('asks for location only when Distance is chosen, then sorts by it', async () => {
  await launchApp({ login: 'guest', url: '/gyms' });
  await waitFor(() => expect(listGymNames()).toEqual(NAME_ORDER));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await pressButton('Distance');

  await waitFor(() => expect(listGymNames()).toEqual(['해운대 파도', '강남복싱', '마포 챔프']));
});

it("sends the device's coordinates in no request", async () => {
  const stopRecording = recordRequests();
  await launchApp({ login: 'boxer', url: '/gyms' });
  await pressButton('Distance');
  fireEvent.press(await screen.findByText('260m'));
  await pressButton('Request membership');
  await fillField('Real name', 'KimWontu');
  await pressButton('Send request');
  await screen.findByText("Waiting for the coach's approval");
  act(() => router.push('/gyms/request'));
  await fillField('Gym name', 'SeasideBoxing');
  await fillField('Neighbourhood', 'Gwangalli');
  await pressButton('Send request');
  await screen.findByText('In review');

  const requestText = stopRecording();
  expect(requestText).toContain('KimWontu');
  expect(requestText).toContain('SeasideBoxing');
  expect(requestText).not.toMatch(/35\.16|129\.1[56]|latitude|longitude/);
});

it('searches the directory after a restart without a network', async () => {
  const { device, services, killApp } = await launchApp({ login: 'guest', url: '/gyms' });
  await screen.findByText('마포 챔프');
  const database = await services.databases.open(null);
  await waitFor(async () =>
    expect(
      await database.getAllAsync("SELECT 1 FROM query_cache WHERE key LIKE '%gymDirectory%'", []),
    ).toHaveLength(1),
  );
  await killApp();

  await launchApp({ device, url: '/gyms', isOnline: false });
  await fillField('Name or area', 'ㄱㄴㅂㅅ');

  await waitFor(() => expect(listGymNames()).toEqual(['강남복싱']));
});

it('keeps a notice that fails to send, and posts it once on the retry', async () => {
  const { services } = await launchApp({ login: 'coach', url: '/gyms/gym/coach' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Notices' }));
  await pressButton('Write notice');
  await fillField('Title', 'Closed on Monday');
  await fillField('Text', 'See you on Tuesday.');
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
      await fillField('Gym name', '판교 복싱');
      await fillField('Neighbourhood', '삼평동');
      await pressButton('Send request');
      await screen.findByText('In review');
    });
    await runAs('operator', '/operator/gyms', async () => {
      await pressButton('Review');
      await fillField('Address', '판교역로 230');
      await fillField('Coordinates (latitude, longitude)', '37.4012, 127.1086');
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
      await confirmDialog('Approve');
      await screen.findByText('No applications waiting');
    });

    await runAs('boxer', `/gyms/${gymId}`, async () => {
      await pressButton('Request membership');
      await screen.findByText('Coaches will see your training log');
      await fillField('Real name', '김원투');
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
      await fillField('Feedback', 'Keep your guard up');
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
