import fc from 'fast-check';
import {
  calculateFightRecord,
  FIGHT_METHODS,
  FIGHT_OUTCOMES,
  fightResultInputSchema,
  TOURNAMENT_NAME_MAX_LENGTH,
} from './fightResult';

const INPUT = {
  tournamentName: '한강배',
  date: '2026-11-08',
  weightClass: '-65kg',
  outcome: 'win',
  method: 'decision',
  opponentName: '',
};

it('counts wins by KO or RSC as knockouts, and no loss', () => {
  const results = FIGHT_METHODS.flatMap((method) => [
    { outcome: 'win' as const, method },
    { outcome: 'loss' as const, method },
  ]);
  expect(calculateFightRecord(results).knockoutCount).toBe(2);
});

it('counts every result as exactly one of win, loss and draw', () => {
  const result = fc.record({
    outcome: fc.constantFrom(...FIGHT_OUTCOMES),
    method: fc.constantFrom(...FIGHT_METHODS),
  });
  fc.assert(
    fc.property(fc.array(result), (results) => {
      const { winCount, lossCount, drawCount } = calculateFightRecord(results);
      expect(winCount + lossCount + drawCount).toBe(results.length);
    }),
    { seed: 4 },
  );
});

it.each([
  ['a draw by KO', { outcome: 'draw', method: 'KO' }],
  ['a name of spaces', { tournamentName: '   ' }],
  ['a name over the limit', { tournamentName: '가'.repeat(TOURNAMENT_NAME_MAX_LENGTH + 1) }],
  ['a date that does not exist', { date: '2026-02-30' }],
])('refuses %s', (_description, changes) => {
  expect(fightResultInputSchema.safeParse({ ...INPUT, ...changes }).success).toBe(false);
});

it('composes decomposed Hangul', () => {
  const input = { ...INPUT, tournamentName: '한강배'.normalize('NFD') };
  expect(fightResultInputSchema.parse(input).tournamentName).toBe('한강배');
});
