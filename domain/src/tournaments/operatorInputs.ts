import * as z from 'zod';
import { calendarDateSchema, getSeoulInstant } from '../common/calendar';
import { idSchema, instantSchema } from '../common/document';
import { createOptionalTextSchema, createRequiredTextSchema } from '../common/text';
import {
  getWinningCorner,
  isDoubleWithdrawal,
  LABEL_MAX_LENGTH,
  MAX_BOUT_COUNT,
  MAX_BOUT_ORDER,
  outcomeSchema,
  type Outcome,
} from './bout';
import { normalizeRing } from './labels';
import { countDaysBetween, TOURNAMENT_MAX_DAYS } from './tournament';

export const TOURNAMENT_TEXT_MAX_LENGTH = 80;
export const BOUT_MINUTES_RANGE = { min: 2, max: 60 };
const MAX_ENTRANT_COUNT = 64;
const URL_MAX_LENGTH = 500;
const OPTIONAL_WEB_URL = /^(https?:\/\/\S+)?$/i;

const requiredLabelSchema = createRequiredTextSchema(LABEL_MAX_LENGTH);
const optionalLabelSchema = createOptionalTextSchema(LABEL_MAX_LENGTH);

function removeDuplicates(labels: string[]): string[] {
  return [...new Set(labels)];
}

export const tournamentFieldsSchema = z
  .object({
    name: createRequiredTextSchema(TOURNAMENT_TEXT_MAX_LENGTH),
    venue: createRequiredTextSchema(TOURNAMENT_TEXT_MAX_LENGTH),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    startTime: z.iso.time({ precision: -1 }),
    boutMinutes: z.int().min(BOUT_MINUTES_RANGE.min).max(BOUT_MINUTES_RANGE.max),
    regOpensAt: instantSchema,
    regClosesAt: instantSchema,
    registrationUrl: createOptionalTextSchema(URL_MAX_LENGTH).regex(
      OPTIONAL_WEB_URL,
      'tournaments.errors.invalidUrl',
    ),
    weightClasses: z
      .array(requiredLabelSchema)
      .max(60, 'common.errors.tooLong')
      .overwrite(removeDuplicates),
    rings: z
      .array(z.string().overwrite(normalizeRing).pipe(requiredLabelSchema))
      .min(1, 'common.errors.required')
      .max(8, 'common.errors.tooLong')
      .overwrite(removeDuplicates),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'tournaments.errors.endBeforeStart',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < TOURNAMENT_MAX_DAYS, {
    path: ['endDate'],
    error: 'tournaments.errors.tooManyDays',
  })
  .refine(({ regOpensAt, regClosesAt }) => regOpensAt < regClosesAt, {
    path: ['regClosesAt'],
    error: 'tournaments.errors.closesBeforeOpens',
  })
  .refine(({ regClosesAt, endDate }) => regClosesAt <= getSeoulInstant(endDate, '23:59'), {
    path: ['regClosesAt'],
    error: 'tournaments.errors.closesAfterEnd',
  });
export type TournamentFields = z.infer<typeof tournamentFieldsSchema>;

const entrantSchema = z.object({
  id: idSchema,
  name: requiredLabelSchema,
  gymName: optionalLabelSchema,
  gymId: idSchema.nullable(),
  userId: idSchema.nullable(),
});

const categoryShape = { division: optionalLabelSchema, weightClass: requiredLabelSchema };
const ringDayShape = { date: calendarDateSchema, ring: requiredLabelSchema };

export const boutOrderSchema = z
  .int('tournaments.errors.invalidOrder')
  .min(1, 'tournaments.errors.invalidOrder')
  .max(MAX_BOUT_ORDER, 'tournaments.errors.invalidOrder');

export const boutDetailsSchema = z
  .object({
    ...categoryShape,
    round: optionalLabelSchema,
    red: entrantSchema.nullable(),
    blue: entrantSchema.nullable(),
  })
  .refine(({ red, blue }) => !red?.userId || red.userId !== blue?.userId, {
    path: ['blue', 'name'],
    error: 'tournaments.errors.sameMember',
  });
export type BoutDetails = z.infer<typeof boutDetailsSchema>;

function isConsistentOutcome(outcome: Outcome): boolean {
  const { result, method, advancingCorner } = outcome;
  if (getWinningCorner(outcome)) return method !== null && advancingCorner === null;
  if (isDoubleWithdrawal(outcome)) return advancingCorner === null;
  return method === null && (result !== null || advancingCorner === null);
}

export const bracketFieldsSchema = z.object({
  ...categoryShape,
  ...ringDayShape,
  entrants: z
    .array(entrantSchema)
    .min(2, 'tournaments.errors.entrantCount')
    .max(MAX_ENTRANT_COUNT, 'tournaments.errors.entrantCount')
    .refine(
      (entrants) => new Set(entrants.map(({ id }) => id)).size === entrants.length,
      'tournaments.errors.duplicateEntrant',
    ),
});

const importCornerSchema = z.object({
  /** Null for an undecided corner. */
  name: requiredLabelSchema.nullable(),
  gymName: optionalLabelSchema,
  gymId: idSchema.nullable(),
  /** The sheet row of the bout whose winner takes this corner. */
  sourceRow: z.int().nullable(),
});

const importRowSchema = z.object({
  row: z.int().positive(),
  ...categoryShape,
  ...ringDayShape,
  order: boutOrderSchema,
  round: optionalLabelSchema,
  red: importCornerSchema,
  blue: importCornerSchema,
});
export type ImportRow = z.infer<typeof importRowSchema>;

// The inputs of the callables `tournaments-{name}`. A new document's `expectedRevision` is 0.

const tournamentShape = { tournamentId: idSchema };
const boutShape = { ...tournamentShape, boutId: idSchema };
const revisionShape = { expectedRevision: z.int() };

export const operatorInputSchemas = {
  saveTournament: z.object({
    ...tournamentShape,
    ...revisionShape,
    fields: tournamentFieldsSchema,
  }),
  setCancelled: z.object({ ...tournamentShape, isCancelled: z.boolean() }),
  addBout: z.object({ ...boutShape, ...ringDayShape, details: boutDetailsSchema }),
  editBout: z.object({ ...boutShape, ...revisionShape, details: boutDetailsSchema }),
  moveBout: z.object({ ...boutShape, ...ringDayShape, order: boutOrderSchema }),
  deleteBout: z.object(boutShape),
  recordResult: z.object({
    ...boutShape,
    ...revisionShape,
    outcome: outcomeSchema.refine(isConsistentOutcome),
    /** The later bouts whose results the operator has agreed to clear. */
    clearedBoutIds: z.array(idSchema),
  }),
  createBracket: z.object({ ...tournamentShape, bracketId: idSchema, fields: bracketFieldsSchema }),
  importBouts: z.object({
    ...tournamentShape,
    rows: z.array(importRowSchema).min(1).max(MAX_BOUT_COUNT, 'tournaments.errors.tooManyBouts'),
    /** The bouts that the preview showed as removed. */
    removedBoutIds: z.array(idSchema),
  }),
};
export type OperatorAction = keyof typeof operatorInputSchemas;
export type OperatorInput<Action extends OperatorAction> = z.infer<
  (typeof operatorInputSchemas)[Action]
>;
