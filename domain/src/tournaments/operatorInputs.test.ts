import { buildTournament } from './fixtures';
import { tournamentFieldsSchema } from './operatorInputs';

it.each([
  ['', true],
  ['https://example.com/entry?year=2027', true],
  ['example.com', false],
  ['onetwo://settings', false],
])('takes only a web address or nothing as registrationUrl: %j', (registrationUrl, isValid) => {
  expect(tournamentFieldsSchema.safeParse(buildTournament({ registrationUrl })).success).toBe(
    isValid,
  );
});
