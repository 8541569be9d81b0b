import { createMemorySqlDriver } from '../../../dev/tests/support/sqlDriver';
import { migrateDatabase } from './migrateDatabase';

const CREATE_TABLE = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('first')";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rounds INTEGER DEFAULT 3';

async function openDatabaseAtVersion1() {
  const database = await createMemorySqlDriver().openDatabase('test.db');
  await migrateDatabase(database, [CREATE_TABLE]);
  return database;
}

it('applies only the migrations that the database lacks, and keeps its rows', async () => {
  const database = await openDatabaseAtVersion1();
  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);
  expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([
    { body: 'first', rounds: 3 },
  ]);
});

it('rolls back a migration that fails halfway', async () => {
  const database = await openDatabaseAtVersion1();
  await expect(
    migrateDatabase(database, [CREATE_TABLE, 'DELETE FROM notes; NOT SQL']),
  ).rejects.toBeDefined();
  expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([{ body: 'first' }]);
});

it('refuses a database that a newer app has migrated', async () => {
  const database = await openDatabaseAtVersion1();
  await expect(migrateDatabase(database, [])).rejects.toThrow('version 1 exceeds supported 0');
});
