import type { Services } from '@onetwo/frontend/lib/ports';
import { saveEntry } from '@onetwo/frontend/services/training/editEntries';
import { listLocalEntries } from '@onetwo/frontend/services/training/entries';
import { useSessionStore } from '@onetwo/frontend/store/sessionStore';
import { act, waitFor } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { signOut } from 'firebase/auth';
import { signInAs } from '../../../client/emulatorServices';
import { clearAuth } from '../../../environment/emulatorApi';
import { createMember, deleteDocument, readCollection, writeDocuments } from '../../support/admin';
import { launchApp, setOnline } from '../../support/app';
import { createPostDocument } from '../../support/community';
import { createDevice } from '../../support/device';
import { buildSharedEntry } from '../../support/gymsDocuments';
import { createEntry } from '../../support/training';

const UNAVAILABLE_TITLE = /^(Not found|For operators only|For coaches only)$/;

async function listEntryIds(services: Services) {
  return (await listLocalEntries(services, 'boxer')).map(({ id }) => id);
}

function waitForSession(expected: object) {
  return waitFor(() => expect(useSessionStore.getState().profile).toMatchObject(expected));
}

beforeEach(async () => {
  // Refused and failed requests are logged.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await Promise.all([createMember('boxer'), createMember('other')]);
});

afterEach(() => jest.restoreAllMocks());

it('ends each link with an unknown, malformed or forbidden id on a finished screen', async () => {
  await writeDocuments({
    'posts/hidden': createPostDocument({ authorId: 'other', status: 'auto_hidden' }),
    'trainingEntries/private': buildSharedEntry('other', { visibility: 'private' }),
  });
  const idRoutes = [
    '/posts/ID',
    '/compose?postId=ID',
    '/entries/ID',
    '/entries/edit?entryId=ID',
    '/entries/share?entryId=ID',
    '/routines/edit?routineId=ID',
    '/results/edit?resultId=ID',
    '/members/ID',
    '/members/ID/follows',
    '/messages/ID',
    '/tournaments/ID',
    '/gyms/ID',
    '/gyms/ID/coach',
    '/operator/tournaments/ID',
  ];
  const links = [
    ...['unknown', 'a%2Fb'].flatMap((id) => idRoutes.map((route) => route.replace('ID', id))),
    '/posts/hidden',
    '/compose?postId=hidden',
    '/entries/private',
    '/report?targetType=post',
  ];
  const { getPathname } = await launchApp({ login: 'boxer', url: '/my' });

  for (const link of links) {
    await act(async () => router.push(link as Href));
    await screen.findByText(UNAVAILABLE_TITLE);
    await act(async () => router.back());
    await waitFor(() => expect(getPathname()).toBe('/my'));
  }
}, 120_000);

it("shows the next account nothing of the previous account's open screen", async () => {
  const post = createPostDocument({ authorId: 'boxer', title: 'Hidden', status: 'auto_hidden' });
  await writeDocuments({ 'posts/hidden': post });
  const { services } = await launchApp({ login: 'boxer', url: '/posts/hidden' });
  await screen.findByText('Hidden');

  await signInAs(services.auth, 'other');

  await waitForSession({ id: 'other' });
  await screen.findByText('Not found');
  for (const uid of [null, 'other']) {
    const database = await services.databases.open(uid);
    const sql = "SELECT key FROM query_cache WHERE instr(value, 'Hidden')";
    expect(await database.getAllAsync(sql, [])).toEqual([]);
  }
});

it('keeps the session and its entries through a malformed profile, up to a suspension', async () => {
  const { services } = await launchApp({ login: 'boxer', url: '/my' });
  await saveEntry(services, 'boxer', createEntry('unsynced'));

  await writeDocuments({ 'users/boxer': { roles: ['roleOfALaterVersion'] } });
  await writeDocuments({ 'users/boxer': { roles: ['member'], suspended: true } });

  await waitForSession({ id: 'boxer', suspended: true });
  expect(await listEntryIds(services)).toEqual(['unsynced']);
});

it('signs out and clears the device when the account is deleted elsewhere', async () => {
  const { services } = await launchApp({ login: 'boxer', url: '/my' });
  await saveEntry(services, 'boxer', createEntry('entry'));

  await deleteDocument('users/boxer');

  await waitFor(async () => expect(await listEntryIds(services)).toEqual([]));
  expect(services.auth.currentUser).toBeNull();
});

it('clears the device when the account was deleted while the app was closed', async () => {
  const { services, device, killApp } = await launchApp({ login: 'boxer', url: '/my' });
  await saveEntry(services, 'boxer', createEntry('entry'));
  await killApp();
  await Promise.all([deleteDocument('users/boxer'), clearAuth()]);

  const relaunch = await launchApp({ device, url: '/my' });

  await waitFor(async () => expect(await listEntryIds(relaunch.services)).toEqual([]));
});

it('unregisters the push token of an offline sign-out on reconnecting', async () => {
  const device = createDevice();
  device.notifier.permission = 'granted';
  const { services } = await launchApp({ login: 'boxer', url: '/my', device });
  await waitFor(async () => expect(await readCollection('users/boxer/devices')).toHaveLength(1));
  await setOnline(services, false);
  await signOut(services.auth);
  await waitFor(() => expect(useSessionStore.getState().profile).toBeNull());

  await setOnline(services, true);

  await waitFor(async () => expect(await readCollection('users/boxer/devices')).toEqual([]));
});
