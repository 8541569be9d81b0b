import {
  corruptPages,
  createMemorySqlDriver,
  interceptDriver,
  type MemorySqlDriver,
} from '../../../dev/tests/support/sqlDriver';
import type { Databases } from '../ports';
import { createDatabases } from './databases';
import { storedRebuildRecord } from './rebuildRecord';
import { UNREADABLE_SALVAGE } from './salvage';
import { writeSalvageFile } from './salvageFile';

jest.mock('../logError');

const UID = 'boxer';
const FILE_NAME = 'account-boxer.db';
const SALVAGE_FILE_NAME = 'salvage-account-boxer.db';
const ENTRY_IDS = ['a', 'b', 'c'];

/** A kill, or SQLite's message of an error. */
type Fault = 'kill' | 'disk I/O error' | 'database or disk is full';

/** The notes are long enough for each entry to have a page of its own. */
async function insertEntry(databases: Databases, id: string) {
  const content = JSON.stringify({ notes: `notes of ${id}`.padEnd(3000) });
  const sql = "INSERT OR REPLACE INTO entries (id, content, sync_status) VALUES (?, ?, 'pending')";
  await (await databases.open(UID)).runAsync(sql, [id, content]);
}

async function listPendingIds(databases: Databases) {
  const sql = "SELECT id, content FROM entries WHERE sync_status = 'pending' ORDER BY id";
  const rows = await (await databases.open(UID)).getAllAsync<{ id: string }>(sql, []);
  return rows.map(({ id }) => id);
}

async function readCache(databases: Databases) {
  return (await databases.open(UID)).getAllAsync('SELECT * FROM query_cache', []);
}

/** Reads both tables, so that it meets a corrupt page in either. */
async function listPendingIdsAfterCache(databases: Databases) {
  await readCache(databases);
  return listPendingIds(databases);
}

async function listCalls(driver: MemorySqlDriver, launch: (databases: Databases) => unknown) {
  const calls: string[] = [];
  await launch(createDatabases(interceptDriver(driver, (call) => void calls.push(call))));
  return calls;
}

async function createEditedFile(editBytes: (bytes: Buffer) => Buffer) {
  const driver = createMemorySqlDriver();
  const databases = createDatabases(driver);
  for (const id of ENTRY_IDS) await insertEntry(databases, id);
  await (await databases.open(UID)).execAsync("INSERT INTO query_cache VALUES ('k', 'cached', 0)");
  await driver.editFile(FILE_NAME, editBytes);
  return driver;
}

const createCorruptCache = () => createEditedFile((bytes) => corruptPages(bytes, 'cached'));
const createCorruptEntry = () => createEditedFile((bytes) => corruptPages(bytes, 'notes of b'));

describe('a corrupt page of the cache', () => {
  it('loses no entry', async () => {
    const databases = createDatabases(await createCorruptCache());
    expect(await readCache(databases)).toEqual([]);
    expect(await listPendingIds(databases)).toEqual(ENTRY_IDS);
    expect(await storedRebuildRecord.read(databases, UID)).toEqual({ hasLostData: false });
  });

  it('causes one rebuild, which keeps an entry that is saved meanwhile', async () => {
    const databases = createDatabases(await createCorruptCache());
    const onRebuild = jest.fn();
    databases.subscribeToRebuilds(onRebuild);
    await Promise.all([readCache(databases), insertEntry(databases, 'd'), readCache(databases)]);
    expect(await listPendingIds(databases)).toEqual([...ENTRY_IDS, 'd']);
    expect(onRebuild).toHaveBeenCalledTimes(1);
  });
});

it.each<[string, (bytes: Buffer) => Buffer, string[]]>([
  ["an entry's page is overwritten", (bytes) => corruptPages(bytes, 'notes of b'), ['a', 'c']],
  ['the file is truncated', (bytes) => bytes.subarray(0, -4096), ['a', 'b']],
  ['the header is overwritten', (bytes) => bytes.fill(0xff, 0, 100), []],
])('keeps the readable entries and records a loss when %s', async (_, editBytes, expectedIds) => {
  const databases = createDatabases(await createEditedFile(editBytes));
  expect(await listPendingIds(databases)).toEqual(expectedIds);
  expect(await storedRebuildRecord.read(databases, UID)).toEqual({ hasLostData: true });
});

/** Launches the app, which meets the corruption, and stops it with `fault` at one driver call. */
async function interruptRebuild(driver: MemorySqlDriver, callIndex: number, fault: Fault) {
  let callCount = 0;
  await new Promise((endLaunch) => {
    const faultyDriver = interceptDriver(driver, async () => {
      if (callCount++ !== callIndex) return;
      if (fault !== 'kill') throw new Error(fault);
      await new Promise(() => endLaunch(null));
    });
    listPendingIdsAfterCache(createDatabases(faultyDriver)).then(endLaunch, endLaunch);
  });
  driver.rollBackTransactions();
}

/** Calls `verify` with the device's files after `fault` at each driver call of a rebuild. */
async function verifyEachInterruption(
  createDriver: () => Promise<MemorySqlDriver>,
  fault: Fault,
  verify: (driver: MemorySqlDriver, call: string) => Promise<void>,
) {
  const calls = await listCalls(await createDriver(), listPendingIdsAfterCache);
  expect(calls).toContain(`delete ${FILE_NAME}`);
  for (const [callIndex, call] of calls.entries()) {
    const driver = await createDriver();
    await interruptRebuild(driver, callIndex, fault);
    await verify(driver, call);
    driver.deleteAllFiles();
  }
}

describe.each<Fault>(['kill', 'disk I/O error', 'database or disk is full'])(
  'a rebuild that is interrupted at any driver call by: %s',
  (fault) => {
    it.each([
      ['the cache', createCorruptCache, { ids: ENTRY_IDS, hasLostData: false }],
      ['an entry', createCorruptEntry, { ids: ['a', 'c'], hasLostData: true }],
    ])('loses nothing but the corrupt page of %s', async (_, createDriver, expected) => {
      await verifyEachInterruption(createDriver, fault, async (driver, call) => {
        const databases = createDatabases(driver);
        const ids = await listPendingIdsAfterCache(databases);
        const record = await storedRebuildRecord.read(databases, UID);
        expect({ call, ids, ...record }).toEqual({ call, ...expected });
      });
    });

    it('leaves no file of an account that is deleted', async () => {
      await verifyEachInterruption(createCorruptCache, fault, async (driver, call) => {
        await createDatabases(driver).delete(UID);
        expect({ call, fileNames: driver.listFileNames() }).toEqual({
          call,
          fileNames: ['device.db'],
        });
      });
    });
  },
);

describe('after a kill', () => {
  async function killRebuildAt(call: string) {
    const calls = await listCalls(await createCorruptCache(), listPendingIdsAfterCache);
    expect(calls).toContain(call);
    const driver = await createCorruptCache();
    await interruptRebuild(driver, calls.lastIndexOf(call), 'kill');
    return driver;
  }

  it.each([`delete ${FILE_NAME}`, `delete ${SALVAGE_FILE_NAME}`])(
    'keeps an entry that is newer than the salvage file left by a kill at "%s"',
    async (call) => {
      const driver = await killRebuildAt(call);
      await insertEntry(createDatabases(driver), 'd');
      expect(await listPendingIdsAfterCache(createDatabases(driver))).toEqual([...ENTRY_IDS, 'd']);
    },
  );

  it('announces the rebuild that the next launch finishes', async () => {
    const databases = createDatabases(await killRebuildAt('COMMIT'));
    const onRebuild = jest.fn();
    databases.subscribeToRebuilds(onRebuild);
    await listPendingIds(databases);
    expect(onRebuild).toHaveBeenCalledTimes(1);
  });

  it('records a loss when the salvage file is corrupt too', async () => {
    const driver = await killRebuildAt('COMMIT');
    await driver.editFile(SALVAGE_FILE_NAME, (bytes) => bytes.fill(0xff, 0, 100));
    const record = await storedRebuildRecord.read(createDatabases(driver), UID);
    expect(record).toEqual({ hasLostData: true });
  });
});

it.each([
  ['a first launch', async () => createMemorySqlDriver()],
  ['a rebuild', createCorruptCache],
])('leaves one file after %s', async (_, createDriver) => {
  const driver = await createDriver();
  await readCache(createDatabases(driver));
  expect(driver.listFileNames()).toEqual([FILE_NAME]);
});

it('opens a healthy database with two statements and no other file', async () => {
  expect(await listCalls(await createEditedFile((bytes) => bytes), readCache)).toEqual([
    `open ${FILE_NAME}`,
    'PRAGMA journal_mode = WAL',
    'PRAGMA user_version',
    'SELECT * FROM query_cache',
  ]);
});

it('opens a database on the next statement after a failure to open it', async () => {
  const driver = await createEditedFile((bytes) => bytes);
  jest.spyOn(driver, 'openDatabase').mockRejectedValueOnce(new Error('unable to open'));
  const databases = createDatabases(driver);
  await expect(listPendingIds(databases)).rejects.toThrow('unable to open');
  expect(await listPendingIds(databases)).toEqual(ENTRY_IDS);
});

it("deletes a deleted account's database that a newer release has migrated", async () => {
  const driver = await createEditedFile((bytes) => bytes);
  await (await driver.openDatabase(FILE_NAME)).execAsync('PRAGMA user_version = 1000');
  await createDatabases(driver).delete(UID);
  expect(await listPendingIds(createDatabases(driver))).toEqual([]);
});

it("deletes the device's stale salvage file with an account", async () => {
  const driver = createMemorySqlDriver();
  const databases = createDatabases(driver);
  await storedRebuildRecord.read(databases, null);
  await writeSalvageFile(driver, 'device.db', UNREADABLE_SALVAGE);
  await databases.delete(UID);
  expect(driver.listFileNames()).toEqual(['device.db']);
});
