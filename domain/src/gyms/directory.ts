import { createSearchMatcher } from '../common/hangulSearch';
import type { Gym } from './gym';

const EARTH_RADIUS_METERS = 6_371_000;
const DUPLICATE_MAX_COUNT = 5;
const DISTINCTIVE_NAME_MIN_LENGTH = 2;
/** Spaces, and the words that most gym names share. */
const GENERIC_NAME_PARTS = /복싱장|복싱|권투|체육관|클럽|센터|아카데미|짐|boxing|club|gym|\s/g;

export interface Position {
  latitude: number;
  longitude: number;
}

/** Replaces or adds each of `changedGyms`, and returns all gyms in Korean name order. */
export function mergeGyms(gyms: Gym[], changedGyms: Gym[]): Gym[] {
  const gymsById = new Map([...gyms, ...changedGyms].map((gym) => [gym.id, gym]));
  const collator = new Intl.Collator('ko');
  return [...gymsById.values()].sort((first, second) => collator.compare(first.name, second.name));
}

/** Returns the gyms whose name or neighbourhood matches each word of `query`, in their order. */
export function searchGyms(gyms: Gym[], query: string): Gym[] {
  if (query.trim() === '') return gyms;
  const matchers = query.trim().split(/\s+/).map(createSearchMatcher);
  return gyms.filter((gym) =>
    matchers.every((isMatch) => isMatch(gym.name) || isMatch(gym.neighbourhood)),
  );
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(position: Position, gym: Gym): number {
  const haversine =
    Math.sin(convertToRadians(gym.lat - position.latitude) / 2) ** 2 +
    Math.cos(convertToRadians(position.latitude)) *
      Math.cos(convertToRadians(gym.lat)) *
      Math.sin(convertToRadians(gym.lng - position.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function sortGymsByDistance(gyms: Gym[], position: Position): Gym[] {
  return gyms
    .map((gym) => ({ gym, distance: calculateDistanceMeters(position, gym) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ gym }) => gym);
}

/** Returns `350m`, `1.2km` or `48km`. */
export function formatDistance(meters: number): string {
  if (meters < 995) return `${Math.round(meters / 10) * 10}m`;
  return `${(meters / 1000).toFixed(meters < 9950 ? 1 : 0)}km`;
}

function getDistinctiveName(name: string): string {
  return name.toLowerCase().replace(GENERIC_NAME_PARTS, '');
}

/** Returns the gyms that a request probably means, those in the same neighbourhood first. */
export function findLikelyDuplicates(
  gyms: Gym[],
  request: Pick<Gym, 'name' | 'neighbourhood'>,
): Gym[] {
  const requestedName = getDistinctiveName(request.name.normalize('NFC'));
  if (requestedName.length < DISTINCTIVE_NAME_MIN_LENGTH) return [];
  const similarGyms = gyms.filter((gym) => {
    const name = getDistinctiveName(gym.name);
    const isDistinctive = name.length >= DISTINCTIVE_NAME_MIN_LENGTH;
    return name.includes(requestedName) || (isDistinctive && requestedName.includes(name));
  });
  const nearbyGyms = searchGyms(similarGyms, request.neighbourhood);
  return [...new Set([...nearbyGyms, ...similarGyms])].slice(0, DUPLICATE_MAX_COUNT);
}
