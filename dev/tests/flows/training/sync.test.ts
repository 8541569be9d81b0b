import { addCalendarDays } from '@onetwo/domain/common/days';
import { DAY_MS } from '@onetwo/domain/common/durations';
import { AppError } from '@onetwo/domain/common/errors';
import type { Services } from '@onetwo/frontend/lib/ports';
import * as documents from '@onetwo/frontend/services/common/documents';
import { deleteEntry, saveEntry } from '@onetwo/frontend/services/training/editEntries';
import { findPreviousRounds, listLocalEntries } from '@onetwo/frontend/services/training/entries';
import { deleteUnusedPhotoFiles } from '@onetwo/frontend/services/training/photoFiles';
import { applyServerRecords } from '@onetwo/frontend/services/training/records';
import { listRoutines, saveRoutine } from '@onetwo/frontend/services/training/routines';
import {
  requeueFailedChanges,
  syncTraining,
} from '@onetwo/frontend/services/training/syncTraining';
import { signInAs } from '../../../client/emulatorServices';
import { createMember, readCollection, writeDocuments } from '../../support/admin';
import { createDevice } from '../../support/device';
import { createEntry, readServerNotes, withLostAcknowledgement } from '../../support/training';

const UID = 'boxer';
const localPhoto = {
  fileName: 'photo.jpg',
  thumbnailFileName: 'thumbnail.jpg',
  width: 4,
  height: 3,
};
const photos = [{ local: localPhoto, key: null }];

const runSync = (services: Services) => syncTraining(services, UID, () => {});
const startDevice = () => createDevice().startServices(UID);

async function readStatuses(services: Services) {
  const entries = await listLocalEntries(services, UID);
  return Object.fromEntries(entries.map(({ id, syncStatus }) => [id, syncStatus]));
}

beforeEach(async () => {
  // Refused uploads are logged.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await createMember(UID);
});

afterEach(() => jest.restoreAllMocks());

it('compares a back-dated entry with the days either side of it', async () => {
  const services = await startDevice();
  const entries = [
    ['2027-01-04', 3],
    ['2027-01-06', 6],
    ['2027-01-05', 4],
  ].map(([date, rounds], index) =>
    createEntry(`entry-${index}`, {
      date: String(date),
      rows: [{ exercise: 'heavyBag', rounds: Number(rounds) }],
      createdAt: index,
    }),
  );
  for (const entry of entries) await saveEntry(services, UID, entry);

  const previousRounds = await Promise.all(
    entries.map((entry) => findPreviousRounds(services, UID, entry, 'heavyBag')),
  );
  expect(previousRounds).toEqual([null, 4, 3]);
});

it('gives a second device the entries, photos and routines', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  const routine = {
    id: 'routine',
    name: 'Mornings',
    items: [{ exercise: 'padWork', rounds: 2, roundSec: 120, restSec: 30 }],
    createdAt: 1,
  };
  await saveEntry(phone, UID, createEntry('entry', { photos }));
  await saveRoutine(phone, UID, routine);
  await runSync(phone);
  await runSync(tablet);

  const uploadedPhotos = [{ local: null, key: expect.stringMatching(/^boxer\//) }];
  expect(await listLocalEntries(tablet, UID)).toEqual([
    { ...createEntry('entry', { photos: uploadedPhotos }), syncStatus: 'synced' },
  ]);
  expect(await listRoutines(tablet, UID)).toEqual([{ ...routine, syncStatus: 'synced' }]);
});

it('leaves no entry anywhere after a creation and deletion offline', async () => {
  const services = await startDevice();
  await saveEntry(services, UID, createEntry('entry'));
  await deleteEntry(services, UID, 'entry');
  await runSync(services);

  expect(await readCollection('trainingEntries')).toEqual([]);
  expect(await listLocalEntries(services, UID)).toEqual([]);
});

describe('after a write whose acknowledgement was lost', () => {
  let services: Services;

  beforeEach(async () => {
    services = await startDevice();
    await saveEntry(services, UID, createEntry('entry'));
    await expect(runSync(withLostAcknowledgement(services))).rejects.toThrow('SQLITE_FULL');
  });

  it('holds one entry after the retry', async () => {
    await runSync(services);
    expect(await readCollection('trainingEntries')).toHaveLength(1);
    expect(await readStatuses(services)).toEqual({ entry: 'synced' });
  });

  it('deletes the entry on the server too', async () => {
    await deleteEntry(services, UID, 'entry');
    await runSync(services);
    expect(await readServerNotes(UID)).toEqual({});
  });
});

it('syncs the other entries when one is refused, and that one on retry', async () => {
  const services = await startDevice();
  await writeDocuments({ [`users/${UID}`]: { suspended: true } });
  await saveEntry(services, UID, createEntry('shared', { visibility: 'followers', createdAt: 1 }));
  await saveEntry(services, UID, createEntry('private', { createdAt: 2 }));
  await runSync(services);
  expect(await readStatuses(services)).toEqual({ shared: 'failed', private: 'synced' });

  await writeDocuments({ [`users/${UID}`]: { suspended: false } });
  await requeueFailedChanges(services, UID);
  await runSync(services);
  expect(await readStatuses(services)).toEqual({ shared: 'synced', private: 'synced' });
});

it('keeps an entry pending, without blocking the rest, while the media store is down', async () => {
  const services = await startDevice();
  jest.spyOn(services.mediaStore, 'put').mockRejectedValue(new AppError('common.errors.network'));
  await saveEntry(services, UID, createEntry('illustrated', { photos, createdAt: 1 }));
  await saveEntry(services, UID, createEntry('plain', { createdAt: 2 }));

  await expect(runSync(services)).rejects.toThrow('common.errors.network');
  expect(await readStatuses(services)).toEqual({ illustrated: 'pending', plain: 'synced' });
});

it('keeps an edit that is saved while its entry is uploading', async () => {
  const services = await startDevice();
  await saveEntry(services, UID, createEntry('entry', { photos }));
  jest.spyOn(services.mediaStore, 'put').mockImplementationOnce(async () => {
    await saveEntry(services, UID, createEntry('entry', { notes: 'edited' }));
    return `${UID}/${'a'.repeat(32)}`;
  });
  await runSync(services);
  await runSync(services);

  expect(await readServerNotes(UID)).toEqual({ entry: 'edited' });
});

it('keeps entries pending for their account when another signs in mid-sync', async () => {
  const services = await startDevice();
  await createMember('other');
  await saveEntry(services, UID, createEntry('entry', { photos }));
  jest.spyOn(services.mediaStore, 'put').mockImplementationOnce(async () => {
    await signInAs(services.auth, 'other');
    return `other/${'a'.repeat(32)}`;
  });
  await expect(runSync(services)).rejects.toThrow('common.errors.signInRequired');
  expect(await listLocalEntries(services, 'other')).toEqual([]);

  await signInAs(services.auth, UID);
  await runSync(services);
  expect(await readStatuses(services)).toEqual({ entry: 'synced' });
});

it('deletes a photo file only once its entry is synced', async () => {
  const device = createDevice();
  const services = await device.startServices(UID);
  device.files.set(services.fileStore.getUri(localPhoto.fileName), new Uint8Array([1]));
  await saveEntry(services, UID, createEntry('entry', { photos }));
  await deleteUnusedPhotoFiles(services, UID);
  expect(device.files.size).toBe(1);

  await runSync(services);
  await deleteUnusedPhotoFiles(services, UID);
  expect(device.files.size).toBe(0);
});

it('keeps a photo file when the app is killed between the upload and the pull', async () => {
  const device = createDevice();
  const services = await device.startServices(UID);
  device.files.set(services.fileStore.getUri(localPhoto.fileName), new Uint8Array([1]));
  await saveEntry(services, UID, createEntry('entry', { photos }));
  jest.spyOn(documents, 'fetchSnapshots').mockRejectedValueOnce(new Error('Killed'));
  await expect(runSync(services)).rejects.toThrow('Killed');

  await deleteUnusedPhotoFiles(services, UID);

  expect(await readStatuses(services)).toEqual({ entry: 'synced' });
  expect(device.files.size).toBe(1);
});

it('pulls a later entry from a device whose clock is a day behind', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  await saveEntry(tablet, UID, createEntry('first', { createdAt: Date.now() + DAY_MS }));
  await runSync(tablet);
  await saveEntry(phone, UID, createEntry('second', { createdAt: Date.now() - DAY_MS }));
  await runSync(phone);
  await runSync(tablet);

  expect(await readStatuses(tablet)).toEqual({ first: 'synced', second: 'synced' });
});

it('skips a malformed document and pulls the rest', async () => {
  const [phone, tablet] = [await startDevice(), await startDevice()];
  await writeDocuments({
    'trainingEntries/malformed': { userId: UID, rows: 7, updatedAt: new Date(0) },
  });
  await saveEntry(phone, UID, createEntry('entry'));
  await runSync(phone);
  await runSync(tablet);

  expect(await readStatuses(tablet)).toEqual({ entry: 'synced' });
});

it('makes two empty queries when nothing changed', async () => {
  const services = await startDevice();
  await saveEntry(services, UID, createEntry('entry'));
  await runSync(services);
  const fetchSnapshots = jest.spyOn(documents, 'fetchSnapshots');
  await runSync(services);

  expect(await Promise.all(fetchSnapshots.mock.results.map(({ value }) => value))).toEqual([
    [],
    [],
  ]);
});

it('awards a badge once, with the entry that completes the streak', async () => {
  const services = await startDevice();
  const newBadges = [];
  for (let index = 0; index < 8; index += 1) {
    const date = addCalendarDays('2026-01-05', index);
    newBadges.push(
      (await saveEntry(services, UID, createEntry(`entry-${index}`, { date }))).join(),
    );
  }
  await runSync(services);

  expect(newBadges).toEqual(['', '', '', '', '', '', 'streak7', '']);
  expect(await readCollection(`users/${UID}/badges`)).toMatchObject([{ id: 'streak7' }]);
});

it('credits a new entry with no badge of the history that arrives during its save', async () => {
  const services = await startDevice();
  const database = await services.databases.open(UID);
  const history = Array.from({ length: 7 }, (_, index) => {
    const content = createEntry(`entry-${index}`, { date: addCalendarDays('2026-01-05', index) });
    return { id: content.id, content };
  });
  const runAsync = database.runAsync.bind(database);
  jest.spyOn(database, 'runAsync').mockImplementationOnce(async (sql, parameters) => {
    await applyServerRecords(database, 'entries', history);
    return runAsync(sql, parameters);
  });

  expect(await saveEntry(services, UID, createEntry('new', { date: '2026-06-01' }))).toEqual([]);
});
