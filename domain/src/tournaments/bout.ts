import * as z from 'zod';
import { calendarDateSchema } from '../common/calendar';
import { idSchema, instantSchema } from '../common/document';

export const MAX_BOUT_COUNT = 2000;
export const MAX_BOUT_ORDER = 9999;
/** The limit of a boxer's name, a gym's name, a division, a weight class, a round and a ring. */
export const LABEL_MAX_LENGTH = 40;

export const CORNERS = ['red', 'blue'] as const;
export type Corner = (typeof CORNERS)[number];

export const BOUT_METHODS = ['decision', 'RSC', 'KO', 'ABD', 'DSQ', 'walkover'] as const;

/**
 * All null until the bout has a result. A `noContest` by `walkover` means that both boxers
 * withdrew. `advancingCorner` is the operator's choice after a draw or any other no contest.
 */
export const outcomeSchema = z.object({
  result: z.enum(['red', 'blue', 'draw', 'noContest']).nullable(),
  method: z.enum(BOUT_METHODS).nullable(),
  advancingCorner: z.enum(CORNERS).nullable(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

export const NO_OUTCOME: Outcome = { result: null, method: null, advancingCorner: null };

/**
 * `tournaments/{tournamentId}/bouts/{id}`. The source bout ids are its position in a bracket: the
 * winner of that bout takes the corner. A corner's entrant fields are null until it is decided.
 */
export const boutSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  ring: z.string(),
  order: z.int(),
  division: z.string(),
  weightClass: z.string(),
  /** The organiser's name of the round. If empty, it derives from the bracket. */
  round: z.string(),
  redEntrantId: idSchema.nullable(),
  redName: z.string().nullable(),
  redGymName: z.string().nullable(),
  redGymId: idSchema.nullable(),
  redUserId: idSchema.nullable(),
  redSourceBoutId: idSchema.nullable(),
  blueEntrantId: idSchema.nullable(),
  blueName: z.string().nullable(),
  blueGymName: z.string().nullable(),
  blueGymId: idSchema.nullable(),
  blueUserId: idSchema.nullable(),
  blueSourceBoutId: idSchema.nullable(),
  ...outcomeSchema.shape,
  finishedAt: instantSchema.nullable(),
  /** Rises with every change except a move, so that a stale edit can be refused. */
  revision: z.int(),
});
export type Bout = z.infer<typeof boutSchema>;

export type RingDay = Pick<Bout, 'date' | 'ring'>;
export type BoutSlot = Pick<Bout, 'date' | 'ring' | 'order'>;
export type Category = Pick<Bout, 'division' | 'weightClass'>;

/** `users/{uid}/boutClaims/{tournamentId}`: the entrant that the member says they are. */
export const boutClaimSchema = z.object({ entrantId: idSchema });

/** A boxer in one tournament. `id` stays the same through every round and every rename. */
export interface Entrant {
  id: string;
  name: string;
  gymName: string;
  gymId: string | null;
  userId: string | null;
}

export function getOppositeCorner(corner: Corner): Corner {
  return corner === 'red' ? 'blue' : 'red';
}

export function getEntrant(bout: Bout, corner: Corner): Entrant | null {
  const id = bout[`${corner}EntrantId`];
  if (id === null) return null;
  return {
    id,
    name: bout[`${corner}Name`] ?? '',
    gymName: bout[`${corner}GymName`] ?? '',
    gymId: bout[`${corner}GymId`],
    userId: bout[`${corner}UserId`],
  };
}

export function listEntrants(bout: Bout): Entrant[] {
  return CORNERS.flatMap((corner) => getEntrant(bout, corner) ?? []);
}

/** Returns a copy of `bout` with `entrant` in `corner`. */
export function assignEntrant(bout: Bout, corner: Corner, entrant: Entrant | null): Bout {
  return {
    ...bout,
    [`${corner}EntrantId`]: entrant?.id ?? null,
    [`${corner}Name`]: entrant?.name ?? null,
    [`${corner}GymName`]: entrant?.gymName ?? null,
    [`${corner}GymId`]: entrant?.gymId ?? null,
    [`${corner}UserId`]: entrant?.userId ?? null,
  };
}

export function listSourceBoutIds(bout: Bout): string[] {
  return [bout.redSourceBoutId, bout.blueSourceBoutId].filter((boutId) => boutId !== null);
}

export function hasBothEntrants(bout: Bout): boolean {
  return bout.redEntrantId !== null && bout.blueEntrantId !== null;
}

export function isDoubleWithdrawal({ result, method }: Outcome): boolean {
  return result === 'noContest' && method === 'walkover';
}

export function getWinningCorner({ result }: Outcome): Corner | null {
  return result === 'red' || result === 'blue' ? result : null;
}

export function getAdvancingEntrant(bout: Bout): Entrant | null {
  const corner = getWinningCorner(bout) ?? bout.advancingCorner;
  return corner && getEntrant(bout, corner);
}

/** Returns whether the bout was actually boxed: it has a result, and not by walkover. */
export function isContested({ result, method }: Outcome): boolean {
  return result !== null && method !== 'walkover';
}

export function isSameRingDay(first: RingDay, second: RingDay): boolean {
  return first.date === second.date && first.ring === second.ring;
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Orders bouts by day, then number, then ring. */
export function compareBouts(first: BoutSlot, second: BoutSlot): number {
  return (
    compareText(first.date, second.date) ||
    first.order - second.order ||
    compareText(first.ring, second.ring)
  );
}

/** Creates a bout whose corners are undecided. */
export function createBout(fields: Pick<Bout, 'id'> & BoutSlot & Category & Partial<Bout>): Bout {
  return {
    round: '',
    redEntrantId: null,
    redName: null,
    redGymName: null,
    redGymId: null,
    redUserId: null,
    redSourceBoutId: null,
    blueEntrantId: null,
    blueName: null,
    blueGymName: null,
    blueGymId: null,
    blueUserId: null,
    blueSourceBoutId: null,
    ...NO_OUTCOME,
    finishedAt: null,
    revision: 0,
    ...fields,
  };
}
