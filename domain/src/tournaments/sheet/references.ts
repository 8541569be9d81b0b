import { CORNERS, type Category } from '../bout';
import { getCategoryKey, groupByKey } from '../labels';
import type { CornerCell } from './cells';
import type { SheetRow } from './rows';
import { collectRowError, RowError, type SheetError } from './sheetError';

/** A corner's name is null while undecided; its source row is the bout whose winner takes it. */
export interface SheetBout
  extends Category, Pick<SheetRow, 'row' | 'day' | 'ring' | 'order' | 'round'> {
  redName: string | null;
  redGymName: string;
  redSourceRow: number | null;
  blueName: string | null;
  blueGymName: string;
  blueSourceRow: number | null;
}

interface ResolvedCorner {
  name: string | null;
  gymName: string;
  sourceRow: number | null;
}

type WinnerCell = Extract<CornerCell, { kind: 'winner' }>;

const UNDECIDED_CORNER: ResolvedCorner = { name: null, gymName: '', sourceRow: null };

function isBye(row: SheetRow): boolean {
  return CORNERS.some((corner) => row[corner].kind === 'bye');
}

function preferRows(rows: SheetRow[], isPreferred: (row: SheetRow) => boolean): SheetRow[] {
  const preferredRows = rows.filter(isPreferred);
  return preferredRows.length > 0 ? preferredRows : rows;
}

/** Numbers restart by ring and day, so the category decides first, then the day and the ring. */
function findSourceRow(row: SheetRow, cell: WinnerCell, numberedRows: SheetRow[]): SheetRow {
  const candidates = numberedRows.filter(({ ring }) => ring === (cell.ring ?? ring));
  if (candidates.length === 0) throw new RowError('unknownReference', cell.text);
  const categoryRows = candidates.filter((other) => getCategoryKey(other) === getCategoryKey(row));
  if (categoryRows.length === 0) throw new RowError('otherCategoryReference', cell.text);
  const earlierRows = categoryRows.filter(
    ({ day, ring, order }) => day !== row.day || ring !== row.ring || order < row.order,
  );
  const dayRows = preferRows(earlierRows, ({ day }) => day === row.day);
  const [source, secondSource] = preferRows(dayRows, ({ ring }) => ring === row.ring);
  if (!source) throw new RowError('laterReference', cell.text);
  if (secondSource) throw new RowError('ambiguousReference', cell.text);
  return source;
}

/** Links each "12경기 승자" to its bout. A bye is no bout: its boxer takes the corner directly. */
export function resolveReferences(rows: SheetRow[], errors: SheetError[]): SheetBout[] {
  const rowsByOrder = groupByKey(rows, ({ order }) => String(order));
  const nextRows = new Map<SheetRow, SheetRow>();

  function resolveCorner(row: SheetRow, cell: CornerCell): ResolvedCorner {
    if (cell.kind === 'entrant') return { name: cell.name, gymName: cell.gymName, sourceRow: null };
    if (cell.kind !== 'winner') return UNDECIDED_CORNER;
    const source = findSourceRow(row, cell, rowsByOrder.get(String(cell.order)) ?? []);
    if (nextRows.has(source)) throw new RowError('repeatedReference', cell.text);
    for (let later: SheetRow | undefined = row; later; later = nextRows.get(later)) {
      if (later === source) throw new RowError('laterReference', cell.text);
    }
    nextRows.set(source, row);
    if (!isBye(source)) return { ...UNDECIDED_CORNER, sourceRow: source.row };
    return resolveCorner(source, source.red.kind === 'bye' ? source.blue : source.red);
  }

  const bouts: SheetBout[] = [];
  for (const row of rows.filter((candidate) => !isBye(candidate))) {
    collectRowError(errors, row.row, () => {
      const { red: redCell, blue: blueCell, ...fields } = row;
      const red = resolveCorner(row, redCell);
      const blue = resolveCorner(row, blueCell);
      bouts.push({
        ...fields,
        redName: red.name,
        redGymName: red.gymName,
        redSourceRow: red.sourceRow,
        blueName: blue.name,
        blueGymName: blue.gymName,
        blueSourceRow: blue.sourceRow,
      });
    });
  }
  return bouts;
}
