import { getSeoulDate } from '../common/calendar';

const MINIMUM_AGE = 14;
const ADULT_AGE = 19;
const MAXIMUM_AGE = 110;

/** `needsConfirmation` is the year of the 14th birthday, in which the user may still be 13. */
type AgeStatus = 'invalid' | 'underage' | 'needsConfirmation' | 'accepted';

function getYearDifference(birthYear: number, now: number): number {
  return Number(getSeoulDate(now).slice(0, 4)) - birthYear;
}

export function getAgeStatus(birthYear: number, now: number): AgeStatus {
  const yearDifference = getYearDifference(birthYear, now);
  if (!Number.isInteger(birthYear) || yearDifference < 0 || yearDifference > MAXIMUM_AGE) {
    return 'invalid';
  }
  if (yearDifference < MINIMUM_AGE) return 'underage';
  return yearDifference === MINIMUM_AGE ? 'needsConfirmation' : 'accepted';
}

/** Includes the year of the 19th birthday, which may not have come yet. */
export function isPossiblyMinor(birthYear: number, now: number): boolean {
  return getYearDifference(birthYear, now) <= ADULT_AGE;
}
