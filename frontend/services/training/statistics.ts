import type { DayTotals } from '@onetwo/domain/training/report';
import type { Services } from '../../lib/ports';

/** Lists each date that has an entry once, in no particular order. */
export async function listTrainedDates({ databases }: Services, uid: string): Promise<string[]> {
  const database = await databases.open(uid);
  // One string crosses from SQLite several times faster than thousands of rows.
  const [row] = await database.getAllAsync<{ dates: string | null }>(
    'SELECT group_concat(date) AS dates FROM (SELECT DISTINCT date FROM entries)',
    [],
  );
  return row?.dates?.split(',') ?? [];
}

/** Sums the entries of each day from `firstDate` to `lastDate` that has any. */
export async function listDayTotals(
  { databases }: Services,
  uid: string,
  firstDate: string,
  lastDate: string,
): Promise<DayTotals[]> {
  const database = await databases.open(uid);
  return database.getAllAsync<DayTotals>(
    `SELECT date, count(*) AS sessionCount, sum(content ->> 'durationMin') AS durationMin,
       sum(content ->> 'sparringRounds') AS sparringRounds
     FROM entries WHERE date BETWEEN ? AND ? GROUP BY date`,
    [firstDate, lastDate],
  );
}
