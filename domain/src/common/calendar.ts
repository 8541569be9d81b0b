import { millisecondsInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import * as z from 'zod';

export const SEOUL_TIME_ZONE = 'Asia/Seoul';

/** Korea has no daylight saving time. */
const SEOUL_OFFSET_MS = 9 * millisecondsInHour;

/** A day without a time or zone, as `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date('common.errors.invalidDate');

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: number | Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/**
 * Returns Seoul's date and time as `YYYY-MM-DDTHH:mm`. `@date-fns/tz` needs `Intl`'s `longOffset`
 * time zone names, which Hermes provides only with polyfills.
 */
function getSeoulDateTime(instant: number): string {
  return new Date(instant + SEOUL_OFFSET_MS).toISOString().slice(0, 16);
}

/** Returns the calendar date of `instant` in Seoul. */
export function getSeoulDate(instant: number): string {
  return getSeoulDateTime(instant).slice(0, 10);
}

/** Returns the time of `instant` in Seoul, as `HH:mm`. */
export function getSeoulTime(instant: number): string {
  return getSeoulDateTime(instant).slice(11);
}

/** Returns the instant at which Seoul's clocks show `time` (`HH:mm`) on `calendarDate`. */
export function getSeoulInstant(calendarDate: string, time: string): number {
  return Date.parse(`${calendarDate}T${time}:00+09:00`);
}
