import { LABEL_MAX_LENGTH, type Category } from '../bout';
import { normalizeRing } from '../labels';
import { isBreakLabel, parseBoutNumber, parseCornerCell, type CornerCell } from './cells';
import type { SheetField, SheetHeader } from './header';
import { RowError } from './sheetError';

const MERGED_FIELDS = ['day', 'ring', 'sex', 'division', 'weightClass'] as const;
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;

/** The latest value of each column whose cells organisers merge downwards. */
export type MergedValues = Partial<Record<(typeof MERGED_FIELDS)[number], string>>;

type RowValues = Partial<Record<SheetField, string>>;

export interface SheetRow extends Category {
  row: number;
  /** The day as the sheet writes it. Empty, like `ring`, if the sheet does not say. */
  day: string;
  ring: string;
  order: number;
  round: string;
  red: CornerCell;
  blue: CornerCell;
}

export function getRowValues(cells: string[], { columns }: SheetHeader): RowValues {
  return Object.fromEntries(
    Object.entries(columns).map(([field, index]) => [field, cells[index] ?? '']),
  );
}

/** Returns false for a break, a title, a total and a numbered row that was never filled in. */
export function isBoutRow(
  { order = '', redName, blueName, weightClass }: RowValues,
  cells: string[],
): boolean {
  if (redName && blueName && redName !== blueName) return true;
  if (cells.some(isBreakLabel)) return false;
  const filledCells = new Set(cells.filter(Boolean));
  if (!parseBoutNumber(order)) return Boolean(redName || blueName) && filledCells.size > 1;
  return Boolean(redName || blueName || weightClass);
}

export function updateMergedValues(mergedValues: MergedValues, values: RowValues): void {
  for (const field of MERGED_FIELDS) mergedValues[field] = values[field] || mergedValues[field];
}

export function parseRow(row: number, values: RowValues, mergedValues: MergedValues): SheetRow {
  for (const value of Object.values({ ...mergedValues, ...values })) {
    if (value === undefined) continue;
    if (FORMULA_ERROR_PATTERN.test(value)) throw new RowError('formulaError', value);
    if (value.length > LABEL_MAX_LENGTH) {
      throw new RowError('tooLong', value.slice(0, LABEL_MAX_LENGTH));
    }
  }
  const boutNumber = parseBoutNumber(values.order ?? '');
  if (!boutNumber) throw new RowError('invalidOrder', values.order);
  const { day = '', sex = '', division = '', weightClass } = mergedValues;
  if (!weightClass) throw new RowError('missingWeightClass');
  const ring = boutNumber.ring ?? normalizeRing(mergedValues.ring ?? '');
  if (ring === '' && values.ring !== undefined) throw new RowError('missingRing');
  return {
    row,
    day,
    ring,
    order: boutNumber.order,
    division: division.includes(sex) ? division : `${sex} ${division}`.trim(),
    weightClass,
    round: values.round ?? '',
    red: parseCornerCell(values.redName ?? '', values.redGymName),
    blue: parseCornerCell(values.blueName ?? '', values.blueGymName),
  };
}
