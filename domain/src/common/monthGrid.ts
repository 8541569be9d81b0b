import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDate } from './calendar';
import { addCalendarDays, getWeekStart, listWeekDates } from './days';

/** Returns the month `offset` months after `month`. Both are `YYYY-MM`. */
export function shiftMonth(month: string, offset: number): string {
  return getLocalDate(addMonths(parseISO(month), offset)).slice(0, 7);
}

/** Returns the weeks that overlap `month` (`YYYY-MM`), each as seven dates from Sunday. */
export function getMonthWeeks(month: string): string[][] {
  const weeks = [];
  // The Sunday on or before the 1st precedes the Monday on or before the 2nd.
  let sunday = addCalendarDays(getWeekStart(`${month}-02`), -1);
  for (; sunday.slice(0, 7) <= month; sunday = addCalendarDays(sunday, 7)) {
    weeks.push(listWeekDates(sunday));
  }
  return weeks;
}
