import { CORNERS, type Corner } from '../bout';
import { getLabelKey } from '../labels';
import { RowError } from './sheetError';

const FIELD_PATTERNS = {
  order:
    /^(순번|순서|번호|연번|경기|(경기|시합|게임)(번호|순서|순번|no)|no|#|order|number|(bout|match)(no|number|order|#)?)$/,
  ring: /^(링|링번호|링구분|경기링|ring)$/,
  day: /^(일자|날짜|일차|경기일자?|date|day)$/,
  sex: /^(성별|sex|gender)$/,
  division: /^(부별|부문|종별|부|참가부문|division|category|agegroup)$/,
  weightClass: /^(체급(kg)?|weight(class|category)?(kg)?|class)$/,
  round: /^(라운드|경기구분|단계|round|stage)$/,
  redName: /^(홍|레드|red)(코너|corner)?(선수|선수명|성명|이름|name|boxer)?$/,
  blueName: /^(청|블루|blue)(코너|corner)?(선수|선수명|성명|이름|name|boxer)?$/,
  redGymName: /^(홍|레드|red)(코너|corner)?(소속|체육관|gym|gymname|club|team)$/,
  blueGymName: /^(청|블루|blue)(코너|corner)?(소속|체육관|gym|gymname|club|team)$/,
};
const GYM_PATTERN = /^(소속|소속명|소속체육관|체육관|체육관명|gym|club|team)\d?$/;
const NAME_PATTERN = /^(선수|선수명|성명|이름|name|boxer)$/;

export type SheetField = keyof typeof FIELD_PATTERNS;

export interface SheetHeader {
  columns: Partial<Record<SheetField, number>>;
  columnCount: number;
  /** 2 if a second row splits each corner into a name and a gym. */
  rowCount: number;
}

function getHeaderKey(cell: string): string {
  return getLabelKey(cell).replace(/[^\p{L}\p{N}#]/gu, '');
}

function findField(cell: string): SheetField | undefined {
  // A qualifier may stand on either side: "홍코너(RED)", "소속(홍)".
  const [label = '', qualifier = ''] = cell.normalize('NFKC').split('(');
  const keys = [cell, qualifier + label, label].map(getHeaderKey);
  const fields = Object.keys(FIELD_PATTERNS) as SheetField[];
  return keys.flatMap((key) => fields.filter((field) => FIELD_PATTERNS[field].test(key)))[0];
}

export function isHeaderRow(cells: string[]): boolean {
  if (!cells.some((cell) => /홍|레드|red/i.test(cell))) return false;
  const fields = cells.map(findField);
  return fields.includes('redName') && fields.includes('blueName');
}

/** Joins a merged corner cell with the name and gym labels in the row below it. */
function mergeHeaderRows(upperCells: string[], lowerCells: string[]): string[] {
  let groupLabel = '';
  const columnCount = Math.max(upperCells.length, lowerCells.length);
  return Array.from({ length: columnCount }, (_, index) => {
    const upperCell = upperCells[index] ?? '';
    const lowerKey = getHeaderKey(lowerCells[index] ?? '');
    groupLabel = upperCell || groupLabel;
    const corner = CORNERS.find((candidate) => findField(groupLabel) === `${candidate}Name`);
    if (corner && NAME_PATTERN.test(lowerKey)) return `${corner} name`;
    if (corner && GYM_PATTERN.test(lowerKey)) return `${corner} gym`;
    return upperCell || lowerKey;
  });
}

/** Gives each gym column that names no corner to the corner beside it, from left to right. */
function assignGymColumns(cells: string[], columns: SheetHeader['columns']): void {
  const gymIndexes = cells.flatMap((cell, index) =>
    !findField(cell) && GYM_PATTERN.test(getHeaderKey(cell)) ? [index] : [],
  );
  const getNameIndex = (corner: Corner): number => columns[`${corner}Name`] ?? 0;
  const corners = CORNERS.filter((corner) => columns[`${corner}GymName`] === undefined).sort(
    (first, second) => getNameIndex(first) - getNameIndex(second),
  );
  gymIndexes.forEach((gymIndex, position) => {
    const corner = corners[position];
    const isAdjacent = corner && Math.abs(getNameIndex(corner) - gymIndex) === 1;
    if (!isAdjacent || gymIndexes.length !== corners.length) {
      throw new RowError('ambiguousGymColumn', cells[gymIndex]);
    }
    columns[`${corner}GymName`] = gymIndex;
  });
}

export function parseHeader(headerCells: string[], nextCells: string[]): SheetHeader {
  const hasSecondRow = nextCells.filter((cell) => NAME_PATTERN.test(getHeaderKey(cell))).length > 1;
  const cells = hasSecondRow ? mergeHeaderRows(headerCells, nextCells) : headerCells;
  const columns: SheetHeader['columns'] = {};
  cells.forEach((cell, index) => {
    const field = findField(cell);
    if (!field) return;
    if (field in columns) throw new RowError('duplicateColumn', cell);
    columns[field] = index;
  });
  if (columns.order === undefined) throw new RowError('missingOrderColumn');
  if (columns.weightClass === undefined) throw new RowError('missingWeightClassColumn');
  assignGymColumns(cells, columns);
  return { columns, columnCount: cells.length, rowCount: hasSecondRow ? 2 : 1 };
}
