import type { Tournament } from './tournament';

interface CalendarBar {
  tournament: Tournament;
  firstColumn: number;
  columnCount: number;
  /** Bars that share a day are in different lanes. */
  lane: number;
}

export function isHeldBetween(tournament: Tournament, fromDate: string, toDate: string): boolean {
  return tournament.startDate <= toDate && tournament.endDate >= fromDate;
}

/** Lays out the tournaments of one week, given as seven dates. `tournaments` is in date order. */
export function getCalendarBars(week: string[], tournaments: Tournament[]): CalendarBar[] {
  const bars: CalendarBar[] = [];
  const nextFreeColumns: number[] = [];
  for (const tournament of tournaments) {
    const isHeldOn = (date: string): boolean => isHeldBetween(tournament, date, date);
    const firstColumn = week.findIndex(isHeldOn);
    if (firstColumn === -1) continue;
    const columnCount = week.filter(isHeldOn).length;
    const freeLane = nextFreeColumns.findIndex((column) => column <= firstColumn);
    const lane = freeLane === -1 ? nextFreeColumns.length : freeLane;
    nextFreeColumns[lane] = firstColumn + columnCount;
    bars.push({ tournament, firstColumn, columnCount, lane });
  }
  return bars;
}
