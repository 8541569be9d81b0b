import fc from 'fast-check';
import { addCalendarDays, getWeekStart } from '../common/days';
import { listEarnedBadges } from './badges';
import { calculateDayStreak, calculateLongestStreak, calculateWeekStreak } from './streaks';

const MONDAY = '2027-01-04';
const listDates = (offsets: number[]) => offsets.map((offset) => addCalendarDays(MONDAY, offset));
const listRange = (length: number, step = 1) => Array.from({ length }, (_, index) => index * step);

describe('calculateDayStreak', () => {
  it('counts a back-dated day that closes a gap', () => {
    expect(calculateDayStreak(['2027-01-04', '2027-01-06', '2027-01-05'], '2027-01-06')).toBe(3);
  });

  it.each([
    ['2027-03-14', '2027-03-15'],
    ['2027-03-27', '2027-03-28'],
    ['2026-11-01', '2026-11-02'],
  ])('counts %s and %s, either side of a daylight-saving change', (firstDate, secondDate) => {
    expect(calculateDayStreak([firstDate, secondDate], secondDate)).toBe(2);
  });

  it('is not broken by today having no entry yet', () => {
    expect(calculateDayStreak(['2026-12-31', '2027-01-01'], '2027-01-02')).toBe(2);
  });

  it('is zero after a whole day without an entry', () => {
    expect(calculateDayStreak(['2027-01-04'], '2027-01-06')).toBe(0);
  });

  it('ignores a date after today', () => {
    expect(calculateDayStreak(['2027-01-04', '2027-01-05'], '2027-01-04')).toBe(1);
  });
});

describe('calculateWeekStreak', () => {
  it('counts a Sunday and the next Monday as two weeks', () => {
    expect(calculateWeekStreak(['2027-01-03', '2027-01-04'], '2027-01-04')).toBe(2);
  });

  it('is not broken by the current week having no entry yet', () => {
    expect(calculateWeekStreak(['2026-12-21', '2026-12-28'], '2027-01-10')).toBe(2);
  });

  it('is zero after a whole week without an entry', () => {
    expect(calculateWeekStreak(['2026-12-27'], '2027-01-04')).toBe(0);
  });
});

it('starts a week on Monday', () => {
  expect(listDates([-1, 0, 6]).map(getWeekStart)).toEqual(['2026-12-28', MONDAY, MONDAY]);
});

it('finds a longest streak equal to the greatest current streak of any day', () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -40, max: 40 }), {
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(offsetsArbitrary, (offsets) => {
      const dates = listDates(offsets);
      const dayStreaks = dates.map((date) => calculateDayStreak(dates, date));
      const weekStreaks = dates.map((date) => calculateWeekStreak(dates, date));
      expect(calculateLongestStreak('day', dates)).toBe(Math.max(0, ...dayStreaks));
      expect(calculateLongestStreak('week', dates)).toBe(Math.max(0, ...weekStreaks));
    }),
    { seed: 12 },
  );
});

describe('listEarnedBadges', () => {
  it.each([
    ['6 days', listRange(6), []],
    ['7 days', listRange(7), ['streak7']],
    ['30 days', listRange(30), ['streak7', 'streak30', 'weeks4']],
    ['11 weeks', listRange(11, 7), ['weeks4']],
    ['12 weeks', listRange(12, 7), ['weeks4', 'weeks12']],
  ])('awards a streak of %s', (_description, offsets, expectedCodes) => {
    expect(listEarnedBadges(listDates(offsets), [])).toEqual(expectedCodes);
  });

  it('keeps an awarded badge after its entries are deleted', () => {
    expect(listEarnedBadges([], ['streak7'])).toEqual(['streak7']);
  });
});
