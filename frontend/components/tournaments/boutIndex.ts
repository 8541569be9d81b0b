import type { Bout } from '@onetwo/domain/tournaments/bout';
import { getRoundSizes, listBrackets, type Bracket } from '@onetwo/domain/tournaments/brackets';

/** What the views of one tournament derive from its bouts, computed once for all of them. */
export interface BoutIndex {
  bouts: Bout[];
  boutsById: ReadonlyMap<string, Bout>;
  brackets: Bracket[];
  roundSizes: ReadonlyMap<string, number>;
}

export function createBoutIndex(bouts: Bout[]): BoutIndex {
  const brackets = listBrackets(bouts);
  const boutsById = new Map(bouts.map((bout) => [bout.id, bout]));
  return { bouts, boutsById, brackets, roundSizes: getRoundSizes(brackets) };
}
