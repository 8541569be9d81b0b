import { getTournamentModeEndDate, getTournamentModeExpiry } from './tournamentMode';

const mode = { expiresAt: getTournamentModeExpiry('2027-05-10') };

it('includes the whole end date in Seoul', () => {
  expect(getTournamentModeEndDate(mode, Date.parse('2027-05-10T23:59:59.999+09:00'))).toBe(
    '2027-05-10',
  );
});

it('ends at the following midnight in Seoul', () => {
  expect(getTournamentModeEndDate(mode, Date.parse('2027-05-11T00:00:00+09:00'))).toBeNull();
});
