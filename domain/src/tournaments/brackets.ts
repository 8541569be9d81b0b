import {
  compareBouts,
  getAdvancingEntrant,
  isDoubleWithdrawal,
  listEntrants,
  listSourceBoutIds,
  type Bout,
  type Entrant,
} from './bout';
import { getCategoryKey, groupByKey } from './labels';

export interface Bracket {
  /** `rounds[0]` holds the final, `rounds[1]` the semifinals, and so on. */
  rounds: Bout[][];
  final: Bout;
  /** A single bout beside others of its category: a matched bout, which crowns no champion. */
  isMatchedBout: boolean;
}

/** Returns one bracket for each bout whose winner advances no further. */
export function listBrackets(bouts: Bout[]): Bracket[] {
  const boutsById = new Map(bouts.map((bout) => [bout.id, bout]));
  const sourceIds = new Set(bouts.flatMap(listSourceBoutIds));
  const finals = bouts.filter(({ id }) => !sourceIds.has(id)).sort(compareBouts);

  function listRounds(round: Bout[]): Bout[][] {
    const sources = round.flatMap(listSourceBoutIds).flatMap((id) => boutsById.get(id) ?? []);
    return sources.length === 0 ? [round] : [round, ...listRounds(sources)];
  }

  return [...groupByKey(finals, getCategoryKey).values()].flatMap((categoryFinals) =>
    categoryFinals.map((final) => {
      const rounds = listRounds([final]);
      return { rounds, final, isMatchedBout: rounds.length === 1 && categoryFinals.length > 1 };
    }),
  );
}

/** Maps a bout's id to its round's field size: 2 for a final, 4 for a semifinal, and so on. */
export function getRoundSizes(brackets: Bracket[]): Map<string, number> {
  return new Map(
    brackets
      .filter(({ isMatchedBout }) => !isMatchedBout)
      .flatMap(({ rounds }) =>
        rounds.flatMap((round, depth) => round.map(({ id }) => [id, 2 ** (depth + 1)] as const)),
      ),
  );
}

export function countEntrants({ rounds }: Bracket): number {
  return rounds.flat().length + 1;
}

interface Podium {
  champion: Entrant;
  runnerUp: Entrant | null;
  /** Both losing semifinalists: third is shared. */
  thirds: Entrant[];
}

function getEliminatedEntrant(bout: Bout): Entrant | null {
  if (isDoubleWithdrawal(bout)) return null;
  const winner = getAdvancingEntrant(bout);
  return listEntrants(bout).find(({ id }) => id !== winner?.id) ?? null;
}

/** Returns null until the final has a winner. */
export function getPodium({ final, rounds }: Bracket): Podium | null {
  const champion = getAdvancingEntrant(final);
  if (!champion) return null;
  return {
    champion,
    runnerUp: getEliminatedEntrant(final),
    thirds: (rounds[1] ?? []).flatMap((semifinal) => getEliminatedEntrant(semifinal) ?? []),
  };
}
