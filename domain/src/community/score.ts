import { millisecondsInHour } from 'date-fns/constants';
import type { Post } from './post';

/** Returns the Recommended score: (likes + 2 × comments) / (hours since posting + 2)^1.5. */
export function calculateScore(
  { likeCount, commentCount, createdAt }: Pick<Post, 'likeCount' | 'commentCount' | 'createdAt'>,
  now: number,
): number {
  const ageHours = Math.max(0, now - createdAt) / millisecondsInHour;
  return (likeCount + 2 * commentCount) / (ageHours + 2) ** 1.5;
}
