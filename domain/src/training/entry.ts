import * as z from 'zod';
import { calendarDateSchema } from '../common/calendar';
import { idSchema, instantSchema } from '../common/document';
import { createOptionalTextSchema } from '../common/text';
import { mediaKeySchema } from '../media/mediaKey';
import { draftPhotoSchema, toDraftPhoto } from '../media/photo';
import { findContentViolation } from '../moderation/contentFilter';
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
  visibility: visibilitySchema,
  /** From the device's clock, so that a retried write is identical. */
  createdAt: instantSchema,
});

/** `trainingEntries/{id}`. A deleted entry's tombstone does not parse, so it reads as missing. */
export const trainingEntrySchema = entryContentSchema.extend({
  userId: idSchema,
  photoKeys: z.array(mediaKeySchema).max(ENTRY_LIMITS.photoCount),
});
export type TrainingEntry = z.infer<typeof trainingEntrySchema>;

/** An entry on its owner's device, where photos can still be waiting for upload. */
export const localEntrySchema = entryContentSchema.extend({
  photos: z.array(draftPhotoSchema).max(ENTRY_LIMITS.photoCount),
});
export type LocalEntry = z.infer<typeof localEntrySchema>;

/** The notes and exercise names that others can read must pass the content filter. */
export const entryFormSchema = localEntrySchema.superRefine((entry, context) => {
  if (entry.visibility === 'private') return;
  function checkText(text: string, field: keyof LocalEntry): void {
    const reason = findContentViolation(text);
    if (reason) context.addIssue({ code: 'custom', message: reason, path: [field] });
  }
  checkText(entry.notes, 'notes');
  // A row shows no error of its own.
  for (const { exercise } of entry.rows) checkText(exercise, 'visibility');
});

/** What the editor holds. Unlike a saved entry, it may break the limits. */
export const entryDraftSchema = localEntrySchema.extend({
  durationMin: z.number(),
  notes: z.string(),
});

export function toLocalEntry({ userId, photoKeys, ...content }: TrainingEntry): LocalEntry {
  return { ...content, photos: photoKeys.map(toDraftPhoto) };
}

function sumRounds(rows: EntryRow[]): number {
  return rows.reduce((total, { rounds }) => total + rounds, 0);
}

export function countSparringRounds(rows: EntryRow[]): number {
  return sumRounds(rows.filter(({ exercise }) => isSparring(exercise)));
}

type EntryRounds = Pick<LocalEntry, 'rows' | 'sparringRounds'>;

/** Returns `rows` with those of `sparringRounds` that no row holds added as sparring. */
export function listRowsWithSparring({ rows, sparringRounds }: EntryRounds): EntryRow[] {
  const extraRounds = sparringRounds - countSparringRounds(rows);
  if (extraRounds <= 0) return rows;
  const sparringRow = rows.find(({ exercise }) => exercise === 'sparring');
  return [
    ...rows.filter((row) => row !== sparringRow),
    { exercise: 'sparring', rounds: (sparringRow?.rounds ?? 0) + extraRounds },
  ];
}

/** Counts sparring once, whether it is in `rows`, in `sparringRounds` or in both. */
export function countTotalRounds(entry: EntryRounds): number {
  return sumRounds(listRowsWithSparring(entry));
}

/** Returns `sparringRounds` changed by as much as `nextRows` changes the rows' sparring. */
export function adjustSparringRounds(
  { rows, sparringRounds }: EntryRounds,
  nextRows: EntryRow[],
): number {
  const adjustedRounds = sparringRounds + countSparringRounds(nextRows) - countSparringRounds(rows);
  return Math.min(Math.max(0, adjustedRounds), ENTRY_LIMITS.rounds);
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
