import { getDayIndex, getWeekIndex } from '../common/days';

export type StreakUnit = 'day' | 'week';

const INDEX_FUNCTIONS = { day: getDayIndex, week: getWeekIndex };

function calculateCurrentStreak(unit: StreakUnit, dates: string[], today: string): number {
  const indexes = new Set(dates.filter((date) => date <= today).map(INDEX_FUNCTIONS[unit]));
  const currentIndex = INDEX_FUNCTIONS[unit](today);
  const lastIndex = indexes.has(currentIndex) ? currentIndex : currentIndex - 1;
  let length = 0;
  while (indexes.has(lastIndex - length)) length += 1;
  return length;
}

/** Counts consecutive days with an entry. `today` without an entry does not break the streak. */
export function calculateDayStreak(dates: string[], today: string): number {
  return calculateCurrentStreak('day', dates, today);
}

/** Counts consecutive Monday–Sunday weeks with an entry. The current week may still be empty. */
export function calculateWeekStreak(dates: string[], today: string): number {
  return calculateCurrentStreak('week', dates, today);
}

export function calculateLongestStreak(unit: StreakUnit, dates: string[]): number {
  const indexes = new Set(dates.map(INDEX_FUNCTIONS[unit]));
  let longestLength = 0;
  for (const firstIndex of indexes) {
    if (indexes.has(firstIndex - 1)) continue;
    let length = 1;
    while (indexes.has(firstIndex + length)) length += 1;
    longestLength = Math.max(longestLength, length);
  }
  return longestLength;
}
