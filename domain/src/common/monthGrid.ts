import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDate } from './calendar';
import { addCalendarDays, listWeekDates } from './days';

/** Returns the month `offset` months after `month`. Both are `YYYY-MM`. */
export function shiftMonth(month: string, offset: number): string {
  return getLocalDate(addMonths(parseISO(month), offset)).slice(0, 7);
}

/** Returns the weeks that overlap `month` (`YYYY-MM`), each as seven dates from Sunday. */
export function getMonthWeeks(month: string): string[][] {
  const firstDate = `${month}-01`;
  const weeks = [];
  let sunday = addCalendarDays(firstDate, -new Date(firstDate).getUTCDay());
  while (sunday.slice(0, 7) <= month) {
    weeks.push(listWeekDates(sunday));
    sunday = addCalendarDays(sunday, 7);
  }
  return weeks;
}
