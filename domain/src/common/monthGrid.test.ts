import { getMonthWeeks, shiftMonth } from './monthGrid';

describe('getMonthWeeks', () => {
  it('pads the first and last week with the neighbouring months', () => {
    const dates = getMonthWeeks('2027-01').flat();
    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2026-12-27', '2027-02-06', 42]);
  });

  it('adds no week to a February that starts on a Sunday', () => {
    expect(getMonthWeeks('2026-02')).toHaveLength(4);
  });
});

it('shifts a month across the end of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});
