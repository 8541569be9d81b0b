import Papa from 'papaparse';
import { MAX_BOUT_COUNT } from './bout';
import { getLabelKey } from './labels';
import { cleanCell, parseSectionTitle } from './sheet/cells';
import { isHeaderRow, parseHeader, type SheetHeader } from './sheet/header';
import { resolveReferences, type SheetBout } from './sheet/references';
import {
  getRowValues,
  isBoutRow,
  parseRow,
  updateMergedValues,
  type MergedValues,
  type SheetRow,
} from './sheet/rows';
import {
  collectRowError,
  RowError,
  type SheetError,
  type SheetErrorCode,
} from './sheet/sheetError';

/** Far more than `MAX_BOUT_COUNT` rows take, so longer input is refused unread. */
export const SHEET_MAX_LENGTH = 1_000_000;
const DELIMITERS = ['\t', ',', ';'];
const MAX_TITLE_ROW_COUNT = 50;
/** What CP949, UTF-16 or an .xlsx file leaves when it is decoded as UTF-8. */
const UNDECODED_PATTERN = /[\0\ufffd]/;

interface BoutSheet {
  bouts: SheetBout[];
  errors: SheetError[];
}

function refuseSheet(code: SheetErrorCode, row: number | null = null): BoutSheet {
  return { bouts: [], errors: [{ row, code, value: '' }] };
}

/** The delimiter is the one that yields a header: a title row defeats counting delimiters. */
function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROW_COUNT }).data.some((cells) =>
      isHeaderRow(cells.map(cleanCell)),
    ),
  );
}

function readRows(table: string[][], delimiter: string): BoutSheet {
  const rows: SheetRow[] = [];
  const errors: SheetError[] = [];
  const slotKeys = new Set<string>();
  const mergedValues: MergedValues = {};
  let header: SheetHeader | undefined;
  let firstDataIndex = 0;
  let boutRowCount = 0;

  function readRow(cells: string[], index: number): void {
    if (isHeaderRow(cells)) {
      // Cleared first, so that the rows under a rejected header are not read by an earlier one.
      header = undefined;
      header = parseHeader(cells, (table[index + 1] ?? []).map(cleanCell));
      firstDataIndex = index + header.rowCount;
      return;
    }
    if (index < firstDataIndex) return;
    const values = header ? getRowValues(cells, header) : {};
    if (!header || !isBoutRow(values, cells)) {
      Object.assign(mergedValues, parseSectionTitle(cells.join(' ')));
      return;
    }
    boutRowCount += 1;
    updateMergedValues(mergedValues, values);
    // An unquoted delimiter inside a cell shifts the rest of its row.
    const extraCell = cells.slice(header.columnCount).find(Boolean);
    if (extraCell && delimiter !== '\t') throw new RowError('extraCells', extraCell);
    const row = parseRow(index + 1, values, mergedValues);
    const slotKey = [getLabelKey(row.day), row.ring, row.order].join('|');
    if (slotKeys.has(slotKey)) throw new RowError('duplicateOrder', String(row.order));
    slotKeys.add(slotKey);
    rows.push(row);
  }

  for (const [index, cells] of table.entries()) {
    collectRowError(errors, index + 1, () => readRow(cells.map(cleanCell), index));
    if (boutRowCount > MAX_BOUT_COUNT) return refuseSheet('tooManyBouts');
  }
  // A reference to a rejected row would be reported with the wrong cause.
  const bouts = resolveReferences(rows, errors.length === 0 ? errors : []);
  if (bouts.length === 0 && errors.length === 0) return refuseSheet('noBouts');
  return { bouts, errors };
}

/** Reads an organiser's bout sheet: cells pasted from a spreadsheet, or a CSV file's text. */
export function parseBoutSheet(text: string): BoutSheet {
  if (text.length > SHEET_MAX_LENGTH) return refuseSheet('tooManyBouts');
  if (UNDECODED_PATTERN.test(text)) return refuseSheet('unreadableEncoding');
  // Papa Parse splits on one kind of line ending, and pasted text can mix them.
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(normalizedText);
  if (!delimiter) return refuseSheet('noHeader');
  const { data, errors } = Papa.parse<string[]>(normalizedText, { delimiter });
  const [quoteError] = errors;
  if (quoteError) return refuseSheet('unbalancedQuotes', (quoteError.row ?? 0) + 1);
  return readRows(data, delimiter);
}
