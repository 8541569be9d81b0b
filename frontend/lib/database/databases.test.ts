import { corruptPages, createMemorySqlDriver } from '../../../dev/tests/support/sqlDriver';
import type { Databases, SqlDriver } from '../ports';
import { createDatabases } from './databases';
import { storedRebuildRecord } from './rebuildRecord';

jest.mock('../logError');

const UID = 'boxer';
const FILE_NAME = 'account-boxer.db';
const ENTRY_IDS = ['a', 'b', 'c'];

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

async function createEditedFile(editBytes: (bytes: Buffer) => Buffer) {
  const driver = createMemorySqlDriver();
  const databases = createDatabases(driver);
  for (const id of ENTRY_IDS) await insertEntry(databases, id);
  await (await databases.open(UID)).execAsync("INSERT INTO query_cache VALUES ('k', 'cached', 0)");
  await driver.editFile(FILE_NAME, editBytes);
  return driver;
}

const createCorruptCache = () => createEditedFile((bytes) => corruptPages(bytes, 'cached'));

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

it('keeps every entry when an I/O error interrupts the salvage', async () => {
  const driver = await createCorruptCache();
  const failingDriver: SqlDriver = {
    ...driver,
    async openDatabase(name) {
      const database = await driver.openDatabase(name);
      const getAllAsync: typeof database.getAllAsync = (sql, parameters) =>
        sql.includes('FROM entries')
          ? Promise.reject(new Error('disk I/O error'))
          : database.getAllAsync(sql, parameters);
      return { ...database, getAllAsync };
    },
  };
  await expect(readCache(createDatabases(failingDriver))).rejects.toThrow('disk I/O error');
  expect(await listPendingIds(createDatabases(driver))).toEqual(ENTRY_IDS);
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
