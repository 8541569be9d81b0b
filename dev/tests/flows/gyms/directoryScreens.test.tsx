import * as Location from 'expo-location';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createMember, writeDocuments } from '../../support/admin';
import { launchApp } from '../../support/app';
import { buildGym } from '../../support/gymsDocuments';
import { pressButton, typeText } from '../../support/screenActions';

const DEVICE_POSITION = { latitude: 35.163847, longitude: 129.158291 };
const NAME_ORDER = ['강남복싱', '마포 챔프', '해운대 파도'];

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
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

/** FlashList reuses cells, so their order in the tree is not their order on the screen. */
function listGymNames() {
  const getCellTop = (node: ReturnType<typeof screen.getByTestId>): number =>
    node.props.style?.top ?? getCellTop(node.parent!);
  return screen
    .getAllByTestId('gym-name')
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((node) => node.props.children);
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
      'gyms/gym': buildGym(),
    }),
  ]);
});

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
  await typeText('Real name', 'KimWontu');
  await pressButton('Send request');
  await screen.findByText("Waiting for the coach's approval");
  act(() => router.push('/gyms/request'));
  await typeText('Gym name', 'SeasideBoxing');
  await typeText('Neighbourhood', 'Gwangalli');
  await pressButton('Send request');
  await screen.findByText('In review');

  const requestText = stopRecording();
  expect(requestText).toContain('KimWontu');
  expect(requestText).toContain('SeasideBoxing');
  // After a digit and a colon, 35.16 is the seconds of a timestamp.
  expect(requestText).not.toMatch(/(?<!\d:|\d%3A)35\.16|129\.1[56]|latitude|longitude/);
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
  await typeText('Name or area', 'ㄱㄴㅂㅅ');

  await waitFor(() => expect(listGymNames()).toEqual(['강남복싱']));
});
