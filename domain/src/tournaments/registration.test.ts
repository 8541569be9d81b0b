import { buildTournament } from './fixtures';
import { getRegistrationStatus, listPendingAlerts } from './registration';

const tournament = buildTournament();
const listFireTimes = (...parameters: Parameters<typeof listPendingAlerts>) =>
  listPendingAlerts(...parameters).map(({ fireAt }) => new Date(fireAt).toISOString());

it('alerts at the opening and 24 hours before closing, as instants that no time zone shifts', () => {
  expect(listFireTimes([tournament], 0)).toEqual([
    '2099-04-20T00:00:00.000Z',
    '2099-05-09T09:00:00.000Z',
  ]);
});

it('skips a time that has passed', () => {
  expect(listFireTimes([tournament], tournament.regOpensAt)).toEqual(['2099-05-09T09:00:00.000Z']);
});

it('has no alert for a cancelled tournament', () => {
  expect(listFireTimes([{ ...tournament, status: 'cancelled' }], 0)).toEqual([]);
});

it('has no closing alert before registration has opened', () => {
  const regClosesAt = tournament.regOpensAt + 3_600_000;
  expect(listFireTimes([{ ...tournament, regClosesAt }], 0)).toEqual(['2099-04-20T00:00:00.000Z']);
});

it('keeps the soonest 30 alerts', () => {
  const favorites = Array.from({ length: 40 }, (_, index) =>
    buildTournament({ regOpensAt: 40 - index }),
  );
  expect(listPendingAlerts(favorites, 0).at(-1)?.fireAt).toBe(30);
});

it.each([
  ['2099-04-19T23:59:00+09:00', { state: 'upcoming', dayCount: 1 }],
  ['2099-05-07T00:30:00+09:00', { state: 'open', dayCount: 3 }],
  ['2099-05-10T17:59:00+09:00', { state: 'open', dayCount: 0 }],
  ['2099-05-10T18:00:00+09:00', { state: 'closed' }],
])('counts Seoul days at %s', (time, expected) => {
  expect(getRegistrationStatus(tournament, Date.parse(time))).toEqual(expected);
});
