import { routineSchema, type Routine } from '@onetwo/domain/training/routine';
import type { Services } from '../../lib/ports';
import { deleteRecord, saveRecord, selectRecords, type WithSyncStatus } from './records';

export type OwnRoutine = WithSyncStatus<Routine>;

export async function listRoutines({ databases }: Services, uid: string): Promise<OwnRoutine[]> {
  const database = await databases.open(uid);
  return selectRecords(database, 'routines', routineSchema, 'ORDER BY created_at DESC');
}

export async function saveRoutine(
  { databases }: Services,
  uid: string,
  routine: Routine,
): Promise<void> {
  await saveRecord(await databases.open(uid), 'routines', routineSchema.parse(routine));
}

export async function deleteRoutine(
  { databases }: Services,
  uid: string,
  routineId: string,
): Promise<void> {
  await deleteRecord(await databases.open(uid), 'routines', routineId);
}
