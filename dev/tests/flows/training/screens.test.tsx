import { saveEntry } from '@onetwo/frontend/services/training/editEntries';
import { storedTimer } from '@onetwo/frontend/services/training/timer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';
import { createFakeGrant } from '../../../fakes/providerGrant';
import { createMember, readCollection } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { createDevice } from '../../support/device';
import { pressButton, typeText } from '../../support/screenActions';
import { createEntry, withFailingWrites } from '../../support/training';

jest.mock('@onetwo/frontend/services/training/exactAlarms', () => ({
  ...jest.requireActual('@onetwo/frontend/services/training/exactAlarms'),
  needsExactAlarmPermission: () => false,
}));

// The library's own mock, which expo-router's testing library installs, lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => false });

const UID = 'boxer';
const PREPARATION_SEC = 10;
const getRealTime = Date.now;
let clockSpy: jest.SpyInstance | undefined;

function advanceClock(seconds: number) {
  const offsetMs = Date.now() - getRealTime() + seconds * 1000;
  clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}

async function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls.forEach(([event, listener]) => event === 'change' && listener(state)),
  );
}

async function startBagAndPads() {
  await pressButton('Start Bag and pads');
  await screen.findByText('Get ready');
}

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await createMember(UID);
});

afterEach(() => clockSpy?.mockRestore());

it('acceptance 8: a routine of 3 bag and 2 pad rounds fills the editor when it ends', async () => {
  await launchApp({ login: UID, url: '/routines' });
  await startBagAndPads();
  advanceClock(PREPARATION_SEC + 5 * 180 + 4 * 60);

  expect(await screen.findByLabelText('Heavy bag rounds 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pad work rounds 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('19');
});

it('rings through notifications in the background, and cancels them on return', async () => {
  const { device } = await launchApp({ login: 'guest', url: '/routines' });
  await startBagAndPads();
  advanceClock(PREPARATION_SEC + 10);
  await setAppState('background');
  await waitFor(() => expect(device.notifier.scheduled.size).toBe(9));

  advanceClock(240);
  await setAppState('active');
  expect(await screen.findByLabelText('Round 2 of 5')).toBeOnTheScreen();
  await waitFor(() => expect(device.notifier.scheduled.size).toBe(0));
});

it('offers to resume or save, with 2 rounds, after being killed in round 3', async () => {
  const { device, services, killApp } = await launchApp({ login: UID, url: '/routines' });
  await startBagAndPads();
  advanceClock(PREPARATION_SEC + 2 * 240 + 30);
  await waitFor(async () =>
    expect(await storedTimer.read(services.databases, UID)).toMatchObject({ phaseIndex: 5 }),
  );
  await killApp();

  await launchApp({ device, url: '/log', isOnline: false });
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  await pressButton('Save');
  expect(await screen.findByLabelText('Heavy bag rounds 2')).toBeOnTheScreen();
  expect(screen.queryByText('Pad work')).toBeNull();
});

it('keeps a guest’s workout as a draft for the member who signs in', async () => {
  const { device, killApp } = await launchApp({ login: 'guest', url: '/routines' });
  await startBagAndPads();
  advanceClock(3600);
  await screen.findByRole('button', { name: 'Sign in to save' });
  await killApp();

  await launchApp({ device, login: UID, url: '/log' });
  await pressButton('Continue');
  await pressButton('Save');
  await waitFor(async () =>
    expect(await readCollection('trainingEntries')).toMatchObject([
      { userId: UID, durationMin: 19 },
    ]),
  );
});

it('saves a guest’s entry as soon as they sign in', async () => {
  const device = createDevice();
  device.providerAuthorizer.authorize.mockResolvedValue(createFakeGrant('kakao', 'subject'));
  await launchApp({ device, login: 'guest', url: '/entries/edit' });
  await typeText('Notes', 'First class');
  await pressButton('Sign in to save');
  await pressButton('Login with Kakao');
  await typeText('Year of birth', '1995');
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'southpaw');
  await screen.findByText('This nickname is available.');
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Create account');

  await waitFor(async () =>
    expect(await readCollection('trainingEntries')).toMatchObject([{ notes: 'First class' }]),
  );
});

it('shows an entry saved offline as pending, and syncs it on reconnecting', async () => {
  const { services } = await launchApp({ login: UID, url: '/log', isOnline: false });
  await pressButton('New entry');
  await typeText('Notes', 'Basement gym');
  await pressButton('Save');
  await screen.findByText('Workout card');
  await pressButton('Close');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await setOnline(services, true);
  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(await readCollection('trainingEntries')).toMatchObject([{ notes: 'Basement gym' }]);
});

it('keeps a draft through editing another entry and a restart', async () => {
  const { device, services, killApp } = await launchApp({
    login: UID,
    url: '/log',
    isOnline: false,
  });
  await saveEntry(services, UID, createEntry('older'));
  await pressButton('New entry');
  await typeText('Notes', 'Half a thought');
  await pressButton('Close');
  act(() => router.push('/entries/edit?entryId=older'));
  await screen.findByText('Edit entry');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Corrected');
  await pressButton('Save');
  await screen.findByText('Entry updated.');
  await killApp();

  await launchApp({ device, url: '/entries/edit', isOnline: false });
  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Half a thought');
});

it('keeps the form and says why when SQLite cannot write', async () => {
  const warningSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await launchApp({
    login: UID,
    url: '/entries/edit',
    overrideServices: (services) => withFailingWrites(services, (sql) => sql.includes('INTO entr')),
  });
  await typeText('Notes', 'Disk full');
  await pressButton('Save');

  expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Disk full');
  warningSpy.mockRestore();
});
