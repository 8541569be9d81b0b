import { addCalendarDays, getWeekStart, listWeekDates } from '../common/days';

export const GRID_WEEK_COUNT = 12;
/** The least minutes of each shade of the grid after the first, which means no entry. */
const INTENSITY_THRESHOLDS_MIN = [1, 45, 75, 105];

interface Totals {
  sessionCount: number;
  durationMin: number;
  sparringRounds: number;
}

export interface DayTotals extends Totals {
  date: string;
}

interface WeeklyReport extends Totals {
  /** Monday to Sunday. */
  days: DayTotals[];
  trainedDayCount: number;
}

/** `dayTotals` holds the days that have an entry, in any order and of any week. */
export function createWeeklyReport(dayTotals: DayTotals[], weekStart: string): WeeklyReport {
  const days = listWeekDates(weekStart).map(
    (date) =>
      dayTotals.find((totals) => totals.date === date) ?? {
        date,
        sessionCount: 0,
        durationMin: 0,
        sparringRounds: 0,
      },
  );
  const sumField = (field: keyof Totals): number =>
    days.reduce((total, day) => total + day[field], 0);
  return {
    days,
    trainedDayCount: days.filter(({ sessionCount }) => sessionCount > 0).length,
    sessionCount: sumField('sessionCount'),
    durationMin: sumField('durationMin'),
    sparringRounds: sumField('sparringRounds'),
  };
}

/** Returns the Monday on which the grid that ends in the week of `today` starts. */
export function getGridStart(today: string): string {
  return addCalendarDays(getWeekStart(today), -7 * (GRID_WEEK_COUNT - 1));
}

/** Returns a day's shade in the grid, from 0 to 4. */
export function getIntensity(durationMin: number): number {
  return INTENSITY_THRESHOLDS_MIN.filter((threshold) => durationMin >= threshold).length;
}
