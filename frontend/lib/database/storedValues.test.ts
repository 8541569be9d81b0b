import * as z from 'zod';
import { createMemorySqlDriver } from '../../../dev/tests/support/sqlDriver';
import { createDatabases } from './databases';
import { defineStoredValue } from './storedValues';

const storedDraft = defineStoredValue('draft', z.object({ title: z.string() }));

async function createDriverWithDraft() {
  const driver = createMemorySqlDriver();
  await storedDraft.write(createDatabases(driver), 'author', { title: "잽'; DROP TABLE 🥊" });
  return driver;
}

it('reads the same text after a restart', async () => {
  const databases = createDatabases(await createDriverWithDraft());
  expect(await storedDraft.read(databases, 'author')).toEqual({ title: "잽'; DROP TABLE 🥊" });
});

it("does not show one account's value to another", async () => {
  const databases = createDatabases(await createDriverWithDraft());
  expect(await storedDraft.read(databases, 'other')).toBeNull();
});

it('reads a corrupt value as missing', async () => {
  const databases = createDatabases(await createDriverWithDraft());
  await (await databases.open('author')).execAsync(`UPDATE key_values SET value = '{"tit'`);
  expect(await storedDraft.read(databases, 'author')).toBeNull();
});

it('loses the value with its deleted database', async () => {
  const databases = createDatabases(await createDriverWithDraft());
  await databases.delete('author');
  expect(await storedDraft.read(databases, 'author')).toBeNull();
});
