import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';
import { ENTRY_LIMITS } from './entry';
import { exerciseSchema } from './exercises';

export const ROUTINE_LIMITS = {
  nameLength: 30,
  itemCount: ENTRY_LIMITS.rowCount,
  rounds: 30,
  minRoundSec: 10,
  roundSec: 1800,
  restSec: 600,
} as const;

export const routineItemSchema = z.object({
  exercise: exerciseSchema,
  rounds: z.int().min(1).max(ROUTINE_LIMITS.rounds),
  roundSec: z.int().min(ROUTINE_LIMITS.minRoundSec).max(ROUTINE_LIMITS.roundSec),
  restSec: z.int().min(0).max(ROUTINE_LIMITS.restSec),
});
export type RoutineItem = z.infer<typeof routineItemSchema>;

/** `users/{uid}/routines/{id}`. */
export const routineSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(ROUTINE_LIMITS.nameLength),
  items: z.array(routineItemSchema).min(1, 'timer.errors.noExercise').max(ROUTINE_LIMITS.itemCount),
  createdAt: instantSchema,
});
export type Routine = z.infer<typeof routineSchema>;

function createItems(
  roundSec: number,
  restSec: number,
  roundsByExercise: Record<string, number>,
): RoutineItem[] {
  return Object.entries(roundsByExercise).map(([exercise, rounds]) => ({
    exercise,
    rounds,
    roundSec,
    restSec,
  }));
}

export const BUILT_IN_ROUTINES = [
  {
    id: 'gymBell',
    items: createItems(180, 30, { jumpRope: 3, shadowBoxing: 3, heavyBag: 4, padWork: 2 }),
  },
  { id: 'bagAndPads', items: createItems(180, 60, { heavyBag: 3, padWork: 2 }) },
  { id: 'amateurBout', items: createItems(120, 60, { sparring: 3 }) },
  {
    id: 'beginnerClass',
    items: createItems(120, 30, { jumpRope: 2, footwork: 2, shadowBoxing: 2, heavyBag: 2 }),
  },
] as const;
