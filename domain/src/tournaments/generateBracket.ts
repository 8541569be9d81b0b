import {
  assignEntrant,
  CORNERS,
  createBout,
  type Bout,
  type BoutSlot,
  type Category,
  type Entrant,
} from './bout';
import { getLabelKey, groupByKey } from './labels';

interface BracketRequest extends Category, BoutSlot {
  /** The prefix of the bouts' ids. */
  bracketId: string;
  /** Two or more, in the order of the draw. */
  entrants: Entrant[];
}

function getGymKey({ id, gymId, gymName }: Entrant): string {
  return gymId ?? (getLabelKey(gymName) || id);
}

/**
 * Returns the bouts of a single-elimination bracket, numbered round by round from `order`.
 *
 * The entrants are grouped by gym and dealt alternately into halves, recursively. Halves differ by
 * one entrant at most, so every bye is in the first round; each gym is split as evenly, so its
 * boxers meet as late as they can.
 */
export function generateBracket({ bracketId, entrants, ...fields }: BracketRequest): Bout[] {
  const boutsByDepth: Bout[][] = [];

  /** `position` numbers the tree like a binary heap: the final is 1, the semifinals 2 and 3. */
  function addBout(group: Entrant[], depth: number, position: number): string {
    let bout = createBout({ ...fields, id: `${bracketId}-${position}` });
    CORNERS.forEach((corner, side) => {
      const half = group.filter((_, index) => index % 2 === side);
      bout =
        half.length === 1
          ? assignEntrant(bout, corner, half[0] ?? null)
          : { ...bout, [`${corner}SourceBoutId`]: addBout(half, depth + 1, position * 2 + side) };
    });
    (boutsByDepth[depth] ??= []).push(bout);
    return bout.id;
  }

  addBout([...groupByKey(entrants, getGymKey).values()].flat(), 0, 1);
  return boutsByDepth
    .reverse()
    .flat()
    .map((bout, index) => ({ ...bout, order: fields.order + index }));
}
