import type { Provider } from '@onetwo/domain/account/provider';
import { AppError } from '@onetwo/domain/common/errors';
import { requireMember } from '@onetwo/frontend/store/signInPromptStore';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { createFakeGrant } from '../../../fakes/providerGrant';
import { createMember, readCollection } from '../../support/admin';
import { launchApp } from '../../support/app';
import { createDevice } from '../../support/device';
import { confirmDialog, pressButton, typeText } from '../../support/screenActions';

function createConsentingDevice(provider: Provider) {
  const device = createDevice();
  device.providerAuthorizer.authorize.mockResolvedValue(createFakeGrant(provider, 'subject'));
  return device;
}

/** Starts a write as a guest, and returns the action that should run after sign-in. */
async function attemptWrite() {
  const action = jest.fn();
  await act(async () => requireMember(action));
  return action;
}

afterEach(() => jest.restoreAllMocks());

it('acceptance 2: refuses a sign-up with the birth year 2015', async () => {
  // Someone born in 2015 turns 14 in 2029, so the clock must stay before that.
  const clockOffsetMs = Math.min(0, Date.parse('2028-06-01') - Date.now());
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + clockOffsetMs);
  const { services } = await launchApp({ device: createConsentingDevice('kakao') });

  await pressButton('Login with Kakao');
  await typeText('Year of birth', '2015');
  await pressButton('Create account');

  expect(await screen.findByText(/You must be 14 or older/)).toBeOnTheScreen();
  await waitFor(() => expect(services.auth.currentUser).toBeNull());
  expect(await readCollection('providerIdentities')).toEqual([]);
});

it("completes a guest's action after sign-up, on the screen where it began", async () => {
  const device = createConsentingDevice('google');
  const { services, getPathname } = await launchApp({ login: 'guest', url: '/gyms', device });
  const action = await attemptWrite();

  await pressButton('Sign in with Google');
  await typeText('Year of birth', '1995');
  await typeText('Nickname', 'southpaw');
  await screen.findByText('This nickname is available.');
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Create account');

  await waitFor(() => expect(action.mock.calls).toEqual([[services.auth.currentUser!.uid]]));
  await waitFor(() => expect(getPathname()).toBe('/gyms'));
});

it('leaves a user who closes the sign-up form browsing as a guest', async () => {
  const device = createConsentingDevice('naver');
  const { services, getPathname } = await launchApp({ login: 'guest', device });
  const action = await attemptWrite();

  await pressButton('Log in with Naver');
  await screen.findByLabelText('Year of birth');
  await pressButton('Close');

  await waitFor(() => expect(services.auth.currentUser).toBeNull());
  expect(getPathname()).toBe('/');
  expect(action).not.toHaveBeenCalled();
});

it('explains a failed sign-in and still lets the user browse', async () => {
  const device = createDevice();
  const outage = new AppError('account.errors.providerUnavailable');
  device.providerAuthorizer.authorize.mockRejectedValue(outage);
  const { getPathname } = await launchApp({ device });

  await pressButton('Sign in with Apple');
  await screen.findByText(/The sign-in service isn't responding/);
  await pressButton('Browse first');

  await waitFor(() => expect(getPathname()).toBe('/'));
});

it('opens a link on the first launch instead of onboarding', async () => {
  const { getPathname } = await launchApp({ url: '/policies/terms' });
  await screen.findByRole('button', { name: 'Back' });
  expect(getPathname()).toBe('/policies/terms');
});

it('keeps a member signed in through a restart without a network', async () => {
  await createMember('southpaw');
  const { device, killApp } = await launchApp({ login: 'southpaw' });
  await killApp();

  await launchApp({ device, url: '/my', isOnline: false });

  expect((await screen.findAllByText('southpaw'))[0]).toBeOnTheScreen();
});

it('signs out from the My tab after a confirmation', async () => {
  await createMember('southpaw');
  const { services } = await launchApp({ login: 'southpaw', url: '/my' });

  await pressButton('Sign out');
  await confirmDialog('Sign out?', 'Sign out');

  await screen.findByText('Signed out.');
  expect(services.auth.currentUser).toBeNull();
});
