import {
  CORNERS,
  getAdvancingEntrant,
  getOppositeCorner,
  type Bout,
  type Category,
  type Corner,
} from './bout';
import { getCategoryKey, getLabelKey, groupByKey } from './labels';
import type { ImportRow } from './operatorInputs';

/**
 * Tried in order: names and gyms, which tell namesakes apart; names alone, for a corrected gym; then,
 * for a corner that the sheet leaves undecided, one that an operator filled in or a bout decides.
 */
const STRICTNESS_LEVELS = ['gyms', 'names', 'filledIn', 'sourced'] as const;
type Strictness = (typeof STRICTNESS_LEVELS)[number];

/** Returns `bout` with its corners exchanged. The same boxer remains the winner. */
function swapCorners(bout: Bout): Bout {
  const swappedFields = Object.entries(bout).map(([field, value]) => [
    field.replace(/^(red|blue)/, (corner) => getOppositeCorner(corner as Corner)),
    value,
  ]);
  const { result, advancingCorner } = bout;
  return {
    ...(Object.fromEntries(swappedFields) as Bout),
    result: result === 'red' || result === 'blue' ? getOppositeCorner(result) : result,
    advancingCorner: advancingCorner && getOppositeCorner(advancingCorner),
  };
}

/** Indexes the bouts, both ways round, so that a row is compared only with its boxer's bouts. */
function createCandidateFinder(storedBouts: Bout[]): (row: ImportRow) => Bout[] {
  const bouts = storedBouts.flatMap((bout) => [bout, swapCorners(bout)]);
  const getBoxerKey = (category: Category, name: string | null): string =>
    `${getCategoryKey(category)}|${getLabelKey(name ?? '')}`;
  const boutsByCategory = groupByKey(bouts, getCategoryKey);
  const boutsByBoxer = {
    red: groupByKey(bouts, (bout) => getBoxerKey(bout, bout.redName)),
    blue: groupByKey(bouts, (bout) => getBoxerKey(bout, bout.blueName)),
  };
  return (row) => {
    const corner = CORNERS.find((candidate) => row[candidate].name !== null);
    const candidates = corner
      ? boutsByBoxer[corner].get(getBoxerKey(row, row[corner].name))
      : boutsByCategory.get(getCategoryKey(row));
    return candidates ?? [];
  };
}

function hasSameGyms(row: ImportRow, bout: Bout): boolean {
  return CORNERS.every(
    (corner) =>
      row[corner].name === null ||
      getLabelKey(row[corner].gymName) === getLabelKey(bout[`${corner}GymName`] ?? ''),
  );
}

/**
 * Maps a row number to the stored bout that has its category and entrants, with the corners as the
 * row has them. Ring and order are ignored, because a revised sheet renumbers its bouts.
 */
export function matchImportRows(storedBouts: Bout[], rows: ImportRow[]): Map<number, Bout> {
  const findCandidates = createCandidateFinder(storedBouts);
  const searches = rows.map((row) => ({ row, candidates: findCandidates(row) }));
  const matches = new Map<number, Bout>();
  const matchedIds = new Set<string>();

  function isSameCorner(
    row: ImportRow,
    bout: Bout,
    corner: Corner,
    strictness: Strictness,
  ): boolean {
    const { name, sourceRow } = row[corner];
    const storedName = bout[`${corner}Name`];
    if (name !== null) return storedName !== null && getLabelKey(name) === getLabelKey(storedName);
    const storedSourceId = bout[`${corner}SourceBoutId`];
    if (sourceRow === null) {
      if (storedSourceId !== null) return strictness === 'sourced';
      const isSameStage = row.date === bout.date && row.round === bout.round;
      return storedName === null || (strictness === 'filledIn' && isSameStage);
    }
    const source = matches.get(sourceRow);
    if (!source) return false;
    return (
      source.id === storedSourceId || getAdvancingEntrant(source)?.id === bout[`${corner}EntrantId`]
    );
  }

  /** Returns whether any row was newly matched. */
  function matchRemainingRows(strictness: Strictness): boolean {
    const previousCount = matches.size;
    for (const { row, candidates } of searches) {
      if (matches.has(row.row)) continue;
      const match = candidates.find(
        (bout) =>
          !matchedIds.has(bout.id) &&
          CORNERS.every((corner) => isSameCorner(row, bout, corner, strictness)) &&
          (strictness !== 'gyms' || hasSameGyms(row, bout)),
      );
      if (!match) continue;
      matches.set(row.row, match);
      matchedIds.add(match.id);
    }
    return matches.size > previousCount;
  }

  // A row can match only after its source rows, which may come later, so the passes repeat.
  let hasProgress = true;
  while (hasProgress) hasProgress = STRICTNESS_LEVELS.some(matchRemainingRows);
  return matches;
}
