import type { LocalEntry } from '@onetwo/domain/training/entry';
import type { Services } from '@onetwo/frontend/lib/ports';
import { readCollection } from './admin';

export function createEntry(id: string, changes: Partial<LocalEntry> = {}): LocalEntry {
  return {
    id,
    date: '2026-01-05',
    durationMin: 60,
    rows: [{ exercise: 'heavyBag', rounds: 3 }],
    sparringRounds: 0,
    notes: '',
    photos: [],
    visibility: 'private',
    createdAt: Date.parse('2026-01-05T10:00:00Z'),
    ...changes,
  };
}

/** Returns `services` with a SQLite that fails each write for which `isFailing` returns true. */
export function withFailingWrites(
  services: Services,
  isFailing: (sql: string) => boolean,
): Services {
  const { databases } = services;
  async function openDatabase(uid: string | null) {
    const database = await databases.open(uid);
    const runAsync: typeof database.runAsync = (sql, parameters) =>
      isFailing(sql)
        ? Promise.reject(new Error('SQLITE_FULL'))
        : database.runAsync(sql, parameters);
    return { ...database, runAsync };
  }
  return { ...services, databases: { ...databases, open: openDatabase } };
}

/** The server commits a write, and the sync ends before it records the acknowledgement. */
export function withLostAcknowledgement(services: Services): Services {
  return withFailingWrites(services, (sql) => sql.includes('SET sync_status = ?'));
}

/** Returns the notes of the member's live entries on the server, by entry id. */
export async function readServerNotes(uid: string) {
  const entries = (await readCollection('trainingEntries')).filter(
    ({ userId, deleted }) => userId === uid && !deleted,
  );
  return Object.fromEntries(entries.map(({ id, notes }) => [id, notes]));
}
