import { createBout, type Bout } from '@onetwo/domain/tournaments/bout';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';

/** Returns the stored form of a tournament and its bouts, by path. */
export function createTournamentDocuments({ id, ...tournament }: Tournament, bouts: Bout[] = []) {
  const { regOpensAt, regClosesAt } = tournament;
  return {
    [`tournaments/${id}`]: {
      ...tournament,
      regOpensAt: new Date(regOpensAt),
      regClosesAt: new Date(regClosesAt),
    },
    ...Object.fromEntries(
      bouts.map(({ id: boutId, ...bout }) => [`tournaments/${id}/bouts/${boutId}`, bout]),
    ),
  };
}

/** Builds unrelated bouts with ids such as `B14`, between `Red B14` and `Blue B14`. */
export function buildRingBouts(date: string, ring: string, count: number): Bout[] {
  return Array.from({ length: count }, (_, index) => {
    const id = `${ring}${index + 1}`;
    return createBout({
      id,
      date,
      ring,
      order: index + 1,
      division: 'Men',
      weightClass: '-65kg',
      redEntrantId: `${id}-red`,
      redName: `Red ${id}`,
      redGymName: '',
      blueEntrantId: `${id}-blue`,
      blueName: `Blue ${id}`,
      blueGymName: '',
    });
  });
}
