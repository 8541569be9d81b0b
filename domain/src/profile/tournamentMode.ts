import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';
import { getSeoulDate, getSeoulInstant } from '../common/calendar';
import { instantSchema } from '../common/document';

/** `users/{uid}/private/tournamentMode`. The mode is off when it is missing or has expired. */
export const tournamentModeSchema = z.object({ expiresAt: instantSchema });
export type TournamentMode = z.infer<typeof tournamentModeSchema>;

/** Returns the first instant after `endDate` in Seoul, so that the whole day is included. */
export function getTournamentModeExpiry(endDate: string): number {
  return getSeoulInstant(endDate, '00:00') + millisecondsInDay;
}

/** Returns the last Seoul date on which videos are hidden, or null if the mode is off at `now`. */
export function getTournamentModeEndDate(mode: TournamentMode | null, now: number): string | null {
  return mode && mode.expiresAt > now ? getSeoulDate(mode.expiresAt - 1) : null;
}
