/** The minimum interval between two writes of one kind by one member. Rules enforce it. */
export const RATE_LIMIT_INTERVALS_MS = {
  post: 5000,
  comment: 1000,
  message: 250,
  report: 1000,
} as const;

export type RateLimitedAction = keyof typeof RATE_LIMIT_INTERVALS_MS;
