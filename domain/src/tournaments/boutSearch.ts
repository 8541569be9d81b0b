import { createSearchMatcher } from '../common/hangulSearch';
import { listEntrants, type Bout } from './bout';
import { getLabelKey } from './labels';

const BOUT_NUMBER_PATTERN = /^(?:(?:ring)?([a-z])링?-?)?(?:bout|#)?(\d+)(?:경기?|번)?$/;

/** Matches a bout number (`14`, `B링 14경기`), or else a name, a gym or a category. */
export function createBoutMatcher(query: string): (bout: Bout) => boolean {
  const [, ring, order] = BOUT_NUMBER_PATTERN.exec(getLabelKey(query)) ?? [];
  if (order) {
    return (bout) => bout.order === Number(order) && (!ring || getLabelKey(bout.ring) === ring);
  }
  const isMatch = createSearchMatcher(query);
  return (bout) =>
    isMatch(`${bout.division} ${bout.weightClass}`) ||
    listEntrants(bout).some(({ name, gymName }) => isMatch(name) || isMatch(gymName));
}
