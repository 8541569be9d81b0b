import * as z from 'zod';
import { instantSchema } from '../common/document';
import { calculateLongestStreak, type StreakUnit } from './streaks';

export const badgeCodeSchema = z.enum(['streak7', 'streak30', 'weeks4', 'weeks12']);
export type BadgeCode = z.infer<typeof badgeCodeSchema>;

/** `users/{uid}/badges/{code}`. */
export const badgeSchema = z.object({ id: badgeCodeSchema, earnedAt: instantSchema });

export const BADGE_TARGETS: Record<BadgeCode, { unit: StreakUnit; length: number }> = {
  streak7: { unit: 'day', length: 7 },
  streak30: { unit: 'day', length: 30 },
  weeks4: { unit: 'week', length: 4 },
  weeks12: { unit: 'week', length: 12 },
};

/** Returns `awardedCodes`, which are permanent, and the badges that any streak in `dates` earns. */
export function listEarnedBadges(dates: string[], awardedCodes: BadgeCode[]): BadgeCode[] {
  return badgeCodeSchema.options.filter((code) => {
    const { unit, length } = BADGE_TARGETS[code];
    return awardedCodes.includes(code) || calculateLongestStreak(unit, dates) >= length;
  });
}
