import * as z from 'zod';
import { calendarDateSchema } from '../common/calendar';
import { idSchema, instantSchema } from '../common/document';
import { createOptionalTextSchema } from '../common/text';
import { mediaKeySchema } from '../media/mediaKey';
import { exerciseSchema, isSparring } from './exercises';

export const ENTRY_LIMITS = {
  durationMin: 600,
  rowCount: 20,
  rounds: 99,
  notesLength: 2000,
  photoCount: 5,
} as const;

export const visibilitySchema = z.enum(['private', 'coaches', 'followers']);
export type Visibility = z.infer<typeof visibilitySchema>;

const entryRowSchema = z.object({
  exercise: exerciseSchema,
  rounds: z.int().min(1).max(ENTRY_LIMITS.rounds),
});
export type EntryRow = z.infer<typeof entryRowSchema>;

const entryContentSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  durationMin: z
    .int('training.errors.duration')
    .min(1, 'training.errors.duration')
    .max(ENTRY_LIMITS.durationMin, 'training.errors.duration'),
  rows: z.array(entryRowSchema).max(ENTRY_LIMITS.rowCount),
  sparringRounds: z.int().min(0).max(ENTRY_LIMITS.rounds),
  notes: createOptionalTextSchema(ENTRY_LIMITS.notesLength),
  photoKeys: z.array(mediaKeySchema).max(ENTRY_LIMITS.photoCount),
  visibility: visibilitySchema,
  /** From the device's clock, so that a retried write is identical. */
  createdAt: instantSchema,
});

/** `trainingEntries/{id}`. A deleted entry's tombstone does not parse, so it reads as missing. */
export const trainingEntrySchema = entryContentSchema.extend({ userId: idSchema });
export type TrainingEntry = z.infer<typeof trainingEntrySchema>;

/** An entry on its owner's device, where photos can still be waiting for upload. */
export const localEntrySchema = entryContentSchema.extend({ photoFileNames: z.array(z.string()) });
export type LocalEntry = z.infer<typeof localEntrySchema>;

/** What the editor holds. Unlike a saved entry, it may break the limits. */
export const entryDraftSchema = localEntrySchema.extend({
  durationMin: z.number(),
  notes: z.string(),
});

function sumRounds(rows: EntryRow[]): number {
  return rows.reduce((total, { rounds }) => total + rounds, 0);
}

export function countSparringRounds(rows: EntryRow[]): number {
  return sumRounds(rows.filter(({ exercise }) => isSparring(exercise)));
}

/** Counts sparring once, whether it is in `rows`, in `sparringRounds` or in both. */
export function countTotalRounds({
  rows,
  sparringRounds,
}: Pick<LocalEntry, 'rows' | 'sparringRounds'>): number {
  return sumRounds(rows) + Math.max(0, sparringRounds - countSparringRounds(rows));
}

interface VisibilityContext {
  lastChoice: Visibility | null;
  isGymMember: boolean;
  isSuspended: boolean;
}

/** Never returns `followers` unless the owner chose it: anyone can follow without approval. */
export function getDefaultVisibility(context: VisibilityContext): Visibility {
  if (context.isSuspended) return 'private';
  return context.lastChoice ?? (context.isGymMember ? 'coaches' : 'private');
}
