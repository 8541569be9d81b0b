import { hasEnteredResult } from './advancement';
import {
  assignEntrant,
  CORNERS,
  createBout,
  getEntrant,
  isSameRingDay,
  listEntrants,
  type Bout,
  type BoutSlot,
  type Category,
  type Corner,
  type Entrant,
} from './bout';
import { getNextOrder, removeBouts } from './boutEdits';
import { matchImportRows } from './importMatching';
import { getCategoryKey, getLabelKey, groupByKey } from './labels';
import type { ImportRow } from './operatorInputs';

export interface ImportPlan {
  /** Every bout of the tournament after the import. */
  bouts: Bout[];
  /** The sheet's bouts that matched no stored bout. */
  addedBouts: Bout[];
  matchedCount: number;
  /** Stored bouts without a result that the sheet has dropped or paired anew. */
  removedBouts: Bout[];
  /** Stored bouts that the sheet lacks, but that have a result or are outside its scope. */
  retainedBouts: Bout[];
}

function getEntrantKey(
  category: Category,
  boxer: { name: string | null; gymName: string },
): string {
  return [getCategoryKey(category), getLabelKey(boxer.name ?? ''), getLabelKey(boxer.gymName)].join(
    '|',
  );
}

function getSlotKey({ date, ring, order }: BoutSlot): string {
  return [date, ring, order].join('|');
}

/** Creates the sheet's bouts. A known boxer keeps their entrant id, and so their links and claim. */
function createSheetBouts(
  storedBouts: Bout[],
  rows: ImportRow[],
  matches: Map<number, Bout>,
  importId: string,
): Bout[] {
  const entrantsByKey = new Map(
    storedBouts.flatMap((bout) =>
      listEntrants(bout).map((entrant) => [getEntrantKey(bout, entrant), entrant] as const),
    ),
  );
  const getBoutId = (row: number): string => matches.get(row)?.id ?? `${importId}-${row}`;

  function applyCorner(bout: Bout, row: ImportRow, corner: Corner): Bout {
    const { name, gymName, gymId, sourceRow } = row[corner];
    if (sourceRow !== null) return { ...bout, [`${corner}SourceBoutId`]: getBoutId(sourceRow) };
    if (name === null) return bout;
    const key = getEntrantKey(row, row[corner]);
    const known = getEntrant(bout, corner) ?? entrantsByKey.get(key);
    const keepsGym =
      known && (gymName === '' || getLabelKey(gymName) === getLabelKey(known.gymName));
    const entrant: Entrant = {
      id: known?.id ?? `${importId}-${row.row}-${corner}`,
      name,
      gymName: keepsGym ? known.gymName : gymName,
      gymId: keepsGym ? (known.gymId ?? gymId) : gymId,
      userId: known?.userId ?? null,
    };
    entrantsByKey.set(key, entrant);
    return assignEntrant(bout, corner, entrant);
  }

  return rows.map((row) => {
    const { date, ring, order, division, weightClass, round } = row;
    const fields = { date, ring, order, division, weightClass, round };
    const bout = createBout({ ...matches.get(row.row), id: getBoutId(row.row), ...fields });
    return CORNERS.reduce((partialBout, corner) => applyCorner(partialBout, row, corner), bout);
  });
}

/** Gives each category the spelling of its first bout: a bracket is queried by that exact text. */
function unifyCategories(bouts: Bout[]): Bout[] {
  return [...groupByKey(bouts, getCategoryKey).values()].flatMap((categoryBouts) =>
    categoryBouts.map((bout) => {
      const { division, weightClass } = categoryBouts[0] ?? bout;
      return { ...bout, division, weightClass };
    }),
  );
}

/** Merges a sheet into the stored bouts. New ids start with `importId`. */
export function planImport(storedBouts: Bout[], rows: ImportRow[], importId: string): ImportPlan {
  const matches = matchImportRows(storedBouts, rows);
  const matchedIds = new Set([...matches.values()].map(({ id }) => id));
  const sheetBouts = createSheetBouts(storedBouts, rows, matches, importId);
  const addedBouts = sheetBouts.filter(({ id }) => !matchedIds.has(id));
  const addedEntrantIds = new Set(addedBouts.flatMap(listEntrants).map(({ id }) => id));

  // A sheet may cover one ring or one day, so it supersedes only those, and its boxers' pairings.
  const isSuperseded = (bout: Bout): boolean =>
    !hasEnteredResult(bout) &&
    (rows.some((row) => isSameRingDay(row, bout)) ||
      listEntrants(bout).some(({ id }) => addedEntrantIds.has(id)));
  const unmatchedBouts = storedBouts.filter(({ id }) => !matchedIds.has(id));
  const removedBouts = unmatchedBouts.filter(isSuperseded);
  const retainedBouts = unmatchedBouts.filter((bout) => !isSuperseded(bout));

  const sheetSlotKeys = new Set(rows.map(getSlotKey));
  const isDisplaced = (bout: Bout): boolean => sheetSlotKeys.has(getSlotKey(bout));
  const bouts = [...sheetBouts, ...retainedBouts.filter((bout) => !isDisplaced(bout))];
  for (const bout of retainedBouts.filter(isDisplaced)) {
    bouts.push({ ...bout, order: getNextOrder(bouts, bout) });
  }

  return {
    bouts: removeBouts(unifyCategories(bouts), new Set(removedBouts.map(({ id }) => id))),
    addedBouts,
    matchedCount: matches.size,
    removedBouts,
    retainedBouts,
  };
}
