import { addMonths } from 'date-fns/addMonths';
import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDate } from './calendar';

/** Returns the month `offset` months after `month`. Both are `YYYY-MM`. */
export function shiftMonth(month: string, offset: number): string {
  return getLocalDate(addMonths(parseISO(month), offset)).slice(0, 7);
}

/** Returns the weeks that overlap `month` (`YYYY-MM`), each as seven dates from Sunday. */
export function getMonthWeeks(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }).map((sunday) =>
    Array.from({ length: 7 }, (_, offset) => getLocalDate(addDays(sunday, offset))),
  );
}
