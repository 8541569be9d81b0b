import * as z from 'zod';

export const POLL_OPTION_MIN_COUNT = 2;
export const POLL_OPTION_MAX_COUNT = 6;
export const POLL_OPTION_MAX_LENGTH = 40;
export const POLL_MAX_DURATION_DAYS = 30;

/** `posts/{postId}/pollVotes/{uid}`. */
export const pollVoteSchema = z.object({ optionIndex: z.number() });

/** Returns whole percentages that add up to 100, or all zeros without a vote. */
export function calculatePercentages(voteCounts: readonly number[]): number[] {
  const totalCount = voteCounts.reduce((sum, count) => sum + count, 0);
  if (totalCount === 0) return voteCounts.map(() => 0);
  const floors = voteCounts.map((count) => Math.floor((count * 100) / totalCount));
  const missingPoints = 100 - floors.reduce((sum, floor) => sum + floor, 0);
  const roundedUpIndexes = voteCounts
    .map((count, index) => ({ index, remainder: (count * 100) % totalCount }))
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, missingPoints)
    .map(({ index }) => index);
  return floors.map((floor, index) => floor + Number(roundedUpIndexes.includes(index)));
}
