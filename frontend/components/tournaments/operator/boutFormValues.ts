import { getEntrant, type Bout, type Corner, type Entrant } from '@onetwo/domain/tournaments/bout';
import { boutDetailsSchema, type BoutDetails } from '@onetwo/domain/tournaments/operatorInputs';
import * as z from 'zod';

/** An undecided corner is an entrant with nothing filled in. */
export type BoutFormValues = Omit<BoutDetails, Corner> & Record<Corner, Entrant>;

export function createBlankEntrant(id: string): Entrant {
  return { id, name: '', gymName: '', gymId: null, userId: null };
}

function omitBlankEntrant(entrant: Entrant): Entrant | null {
  const { name, gymName, gymId, userId } = entrant;
  return [name.trim(), gymName.trim(), gymId, userId].some(Boolean) ? entrant : null;
}

export const boutFormSchema = z
  .custom<BoutFormValues>()
  .transform((values) => ({
    ...values,
    red: omitBlankEntrant(values.red),
    blue: omitBlankEntrant(values.blue),
  }))
  .pipe(boutDetailsSchema);

/** A boxer who is typed into an undecided corner gets an id that starts with `idPrefix`. */
export function getBoutFormValues(bout: Bout | null, idPrefix: string): BoutFormValues {
  const getCornerValues = (corner: Corner): Entrant =>
    (bout && getEntrant(bout, corner)) ?? createBlankEntrant(`${idPrefix}-${corner}`);
  return {
    division: bout?.division ?? '',
    weightClass: bout?.weightClass ?? '',
    round: bout?.round ?? '',
    red: getCornerValues('red'),
    blue: getCornerValues('blue'),
  };
}
