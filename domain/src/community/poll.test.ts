import fc from 'fast-check';
import { calculatePercentages } from './poll';

const voteCounts = fc
  .array(fc.nat(500), { minLength: 2, maxLength: 6 })
  .filter((counts) => counts.some(Boolean));
const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

it('is zero for every option before the first vote', () => {
  expect(calculatePercentages([0, 0])).toEqual([0, 0]);
});

it('adds up to 100', () => {
  fc.assert(
    fc.property(voteCounts, (counts) => {
      expect(sumValues(calculatePercentages(counts))).toBe(100);
    }),
    { seed: 1 },
  );
});

it('stays within one point of the exact share', () => {
  fc.assert(
    fc.property(voteCounts, (counts) => {
      calculatePercentages(counts).forEach((percentage, index) => {
        expect(Math.abs(percentage - (counts[index]! * 100) / sumValues(counts))).toBeLessThan(1);
      });
    }),
    { seed: 1 },
  );
});
