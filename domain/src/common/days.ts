import { DAY_MS } from './durations';

// Calendar dates are counted in UTC, where every day has 24 hours, so no time zone affects them.

/** 1970-01-01, day 0, was a Thursday: three days after a Monday. */
const EPOCH_WEEKDAY = 3;

export function getDayIndex(date: string): number {
  return Date.parse(date) / DAY_MS;
}

/** Weeks run from Monday to Sunday. */
export function getWeekIndex(date: string): number {
  return Math.floor((getDayIndex(date) + EPOCH_WEEKDAY) / 7);
}

function formatDayIndex(dayIndex: number): string {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatDayIndex(getDayIndex(date) + dayCount);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return formatDayIndex(getWeekIndex(date) * 7 - EPOCH_WEEKDAY);
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(weekStart, index));
}
