import * as z from 'zod';
import { calendarDateSchema, getSeoulInstant } from '../common/calendar';
import { addCalendarDays, getDayIndex } from '../common/days';
import { idSchema, instantSchema } from '../common/document';

export const TOURNAMENT_MAX_DAYS = 14;

/** `tournaments/{id}`. Dates and `startTime` are in Asia/Seoul. */
export const tournamentSchema = z.object({
  id: idSchema,
  name: z.string(),
  venue: z.string(),
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  /** When each day's first bout starts, as `HH:mm`. */
  startTime: z.string(),
  /** The scheduled time from the start of one bout to the start of the next. */
  boutMinutes: z.number().positive(),
  regOpensAt: instantSchema,
  regClosesAt: instantSchema,
  /** The organiser's page that takes entries. Empty if there is none. */
  registrationUrl: z.string(),
  weightClasses: z.array(z.string()),
  rings: z.array(z.string()),
  status: z.enum(['scheduled', 'cancelled']),
  revision: z.int(),
});
export type Tournament = z.infer<typeof tournamentSchema>;

/** `users/{uid}/favoriteTournaments/{tournamentId}`. */
export const favoriteTournamentSchema = z.object({
  tournamentId: idSchema,
  createdAt: instantSchema,
});

export type TournamentPhase = 'upcoming' | 'live' | 'finished' | 'cancelled';

export function getTournamentPhase(tournament: Tournament, today: string): TournamentPhase {
  if (tournament.status === 'cancelled') return 'cancelled';
  if (today < tournament.startDate) return 'upcoming';
  return today > tournament.endDate ? 'finished' : 'live';
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return getDayIndex(toDate) - getDayIndex(fromDate);
}

export function listTournamentDates({
  startDate,
  endDate,
}: Pick<Tournament, 'startDate' | 'endDate'>): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}

/** Returns the instant at which the first bout of `date` is scheduled. */
export function getDayStart(tournament: Tournament, date: string): number {
  return getSeoulInstant(date, tournament.startTime);
}

export function getTournamentPath(tournamentId: string): `/tournaments/${string}` {
  return `/tournaments/${tournamentId}`;
}
