import { getSeoulDate, getSeoulInstant } from '@onetwo/domain/common/calendar';
import { addCalendarDays } from '@onetwo/domain/common/days';
import {
  tournamentFieldsSchema,
  type TournamentFields,
} from '@onetwo/domain/tournaments/operatorInputs';
import { type Tournament } from '@onetwo/domain/tournaments/tournament';
import * as z from 'zod';

/** The form edits both lists as comma-separated text. */
interface TournamentFormValues extends Omit<TournamentFields, 'weightClasses' | 'rings'> {
  weightClasses: string;
  rings: string;
}

function splitList(text: string): string[] {
  return text.split(/[,，\n]/).filter((item) => item.trim() !== '');
}

export const tournamentFormSchema = z
  .custom<TournamentFormValues>()
  .transform((values) => ({
    ...values,
    weightClasses: splitList(values.weightClasses),
    rings: splitList(values.rings),
  }))
  .pipe(tournamentFieldsSchema);

export function getTournamentFormValues(tournament: Tournament | null): TournamentFormValues {
  if (tournament) {
    return {
      ...tournament,
      weightClasses: tournament.weightClasses.join(', '),
      rings: tournament.rings.join(', '),
    };
  }
  const today = getSeoulDate(Date.now());
  return {
    name: '',
    venue: '',
    startDate: addCalendarDays(today, 28),
    endDate: addCalendarDays(today, 28),
    startTime: '10:00',
    boutMinutes: 8,
    regOpensAt: getSeoulInstant(addCalendarDays(today, 1), '09:00'),
    regClosesAt: getSeoulInstant(addCalendarDays(today, 21), '18:00'),
    registrationUrl: '',
    weightClasses: '',
    rings: 'A',
  };
}
