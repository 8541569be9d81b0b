import type { RingDay, Corner } from './bout';
import type { GymMatcher } from './gymMatching';
import type { ImportRow } from './operatorInputs';
import type { SheetBout } from './sheet/references';
import { collectRowError, RowError, type SheetError } from './sheet/sheetError';
import { listTournamentDates, type Tournament } from './tournament';

/** Finds the tournament day that `2일차`, `Day 2`, `5/10`, `5월 10일` or `2027-05-10` names. */
function findSheetDate(day: string, dates: string[]): string | undefined {
  const text = day.normalize('NFKC');
  const [, koreanIndex, englishIndex] = /(\d+)\s?일\s?차|day\s?(\d+)/i.exec(text) ?? [];
  const dayNumber = koreanIndex ?? englishIndex ?? /^\d$/.exec(text)?.[0];
  if (dayNumber) return dates[Number(dayNumber) - 1];
  const numbers = (text.replace(/\d+:[\d:]+/, '').match(/\d+/g) ?? []).map(Number).join('-');
  // A tournament lasts too few days for both readings of 5/10 to fall inside it.
  return dates.find((date) => {
    const [year, month, dayOfMonth] = date.split('-').map(Number);
    const monthAndDay = `(${month}-${dayOfMonth}|${dayOfMonth}-${month})`;
    return new RegExp(`^(${year}-${month}-${dayOfMonth}|${monthAndDay}(-${year})?)$`).test(numbers);
  });
}

/**
 * Gives each sheet bout a day and a ring of `tournament`, and each boxer a gym. `defaults` apply
 * where the sheet names no day or no ring.
 */
export function createImportRows(
  sheetBouts: SheetBout[],
  tournament: Tournament,
  defaults: RingDay,
  matchGym: GymMatcher,
): { rows: ImportRow[]; errors: SheetError[] } {
  const dates = listTournamentDates(tournament);
  const rows: ImportRow[] = [];
  const errors: SheetError[] = [];
  const slotKeys = new Set<string>();

  for (const bout of sheetBouts) {
    const createCorner = (corner: Corner): ImportRow[Corner] => ({
      name: bout[`${corner}Name`],
      gymName: bout[`${corner}GymName`],
      gymId: matchGym(bout[`${corner}GymName`]),
      sourceRow: bout[`${corner}SourceRow`],
    });
    collectRowError(errors, bout.row, () => {
      const { row, order, division, weightClass, round } = bout;
      const date = bout.day === '' ? defaults.date : findSheetDate(bout.day, dates);
      if (!date) throw new RowError('unknownDate', bout.day);
      const ring = bout.ring || defaults.ring;
      if (!tournament.rings.includes(ring)) throw new RowError('unknownRing', ring);
      const slotKey = [date, ring, order].join('|');
      if (slotKeys.has(slotKey)) throw new RowError('duplicateOrder', String(order));
      slotKeys.add(slotKey);
      const [red, blue] = [createCorner('red'), createCorner('blue')];
      rows.push({ row, date, ring, order, division, weightClass, round, red, blue });
    });
  }
  return { rows, errors };
}
