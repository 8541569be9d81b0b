import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import * as z from 'zod';

export const SEOUL_TIME_ZONE = 'Asia/Seoul';

/** A day without a time or zone, as `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date('common.errors.invalidDate');

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: number | Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the calendar date of `instant` in Seoul. */
export function getSeoulDate(instant: number): string {
  return format(instant, 'yyyy-MM-dd', { in: tz(SEOUL_TIME_ZONE) });
}

/** Returns the instant at which Seoul's clocks show `time` (`HH:mm`) on `calendarDate`. */
export function getSeoulInstant(calendarDate: string, time: string): number {
  return Date.parse(`${calendarDate}T${time}:00+09:00`);
}
