import { saveEntry } from '@onetwo/frontend/services/training/editEntries';
import { listLocalEntries } from '@onetwo/frontend/services/training/entries';
import { syncTraining } from '@onetwo/frontend/services/training/syncTraining';
import { waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { createMember, writeDocuments } from '../../support/admin';
import { launchApp } from '../../support/app';
import { createPostDocument } from '../../support/community';
import { createDevice, stopServices } from '../../support/device';
import { confirmDialog, pressButton } from '../../support/screenActions';
import { corruptPages } from '../../support/sqlDriver';
import { createEntry, readServerNotes } from '../../support/training';

jest.mock('@onetwo/frontend/lib/logError');

const DATABASE_NAME = 'account-boxer.db';

/** The notes are long enough for the entry to have a database page of its own. */
function createLongEntry(id: string) {
  return createEntry(id, { notes: `Notes of ${id} ${'복'.repeat(1000)}` });
}

beforeEach(() => createMember('boxer'));

afterEach(() => jest.restoreAllMocks());

it('uploads and downloads what a corrupt database still needs, and reports the loss', async () => {
  const device = createDevice();
  const firstServices = await device.startServices('boxer');
  // The table's root page keeps stale bytes of the first row, so the second row is the corrupt one.
  await saveEntry(firstServices, 'boxer', createLongEntry('first'));
  await saveEntry(firstServices, 'boxer', createLongEntry('synced'));
  await syncTraining(firstServices, 'boxer', () => {});
  await saveEntry(firstServices, 'boxer', createLongEntry('pending'));
  await stopServices(firstServices);
  await device.sqlDriver.editFile(DATABASE_NAME, (bytes) => corruptPages(bytes, 'Notes of synced'));

  const { services } = await launchApp({ device, login: 'boxer', url: '/log' });

  await screen.findByText('Some data on this phone was damaged');
  await waitFor(async () => expect(await listLocalEntries(services, 'boxer')).toHaveLength(3));
  expect(Object.keys(await readServerNotes('boxer'))).toEqual(['first', 'pending', 'synced']);
});

it("shows the feed when the account's database cannot be opened", async () => {
  await writeDocuments({ 'posts/post': createPostDocument({ title: 'New gloves' }) });
  const device = createDevice();
  const { openDatabase } = device.sqlDriver;
  device.sqlDriver.openDatabase = (name) =>
    name === DATABASE_NAME ? Promise.reject(new Error('unable to open')) : openDatabase(name);

  await launchApp({ device, login: 'boxer' });

  expect(await screen.findByText('New gloves')).toBeOnTheScreen();
});

it('keeps the session and the log when the deletion Function is down', async () => {
  const { services } = await launchApp({ login: 'boxer', url: '/settings/delete-account' });
  await saveEntry(services, 'boxer', createEntry('pending'));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('', { status: 503 }));

  await pressButton('Delete my account');
  await confirmDialog('Delete your account?', 'Delete');

  await screen.findByText(/^Can't reach the server/);
  expect(services.auth.currentUser?.uid).toBe('boxer');
  expect(await listLocalEntries(services, 'boxer')).toHaveLength(1);
});
