import { getLabelKey, groupByKey } from './labels';

interface NamedGym {
  id: string;
  name: string;
}

/** Returns the id of the one gym that a name means, or null if none or several fit. */
export type GymMatcher = (gymName: string) => string | null;

/** Sheets shorten `강남복싱 체육관` to `강남복싱`, and the reverse. */
function getGymStem(name: string): string {
  return getLabelKey(name).replace(/(체육관|클럽|짐|gym|club)$/, '');
}

export function createGymMatcher(gyms: readonly NamedGym[]): GymMatcher {
  const gymsByName = groupByKey(gyms, ({ name }) => getLabelKey(name));
  const gymsByStem = groupByKey(gyms, ({ name }) => getGymStem(name));
  return (gymName) => {
    const [gym, secondGym] =
      gymsByName.get(getLabelKey(gymName)) ?? gymsByStem.get(getGymStem(gymName)) ?? [];
    return gym && !secondGym && gymName !== '' ? gym.id : null;
  };
}
