import type { GymDetails, SaveGymInput } from '@onetwo/domain/gyms/gym';
import { FieldValue, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { getGymReference } from './references';

function createDetailFields({ coordinates, ...details }: GymDetails): DocumentData {
  return { ...details, ...coordinates, updatedAt: FieldValue.serverTimestamp() };
}

export function hasGymDetails(
  gym: DocumentSnapshot,
  { coordinates, ...details }: GymDetails,
): boolean {
  return Object.entries({ ...details, ...coordinates }).every(
    ([field, value]) => gym.get(field) === value,
  );
}

export function createGymDocument(details: GymDetails): DocumentData {
  return { ...createDetailFields(details), coachIds: [], memberCount: 0 };
}

/** Creates the gym or replaces its details. An existing gym keeps its coaches and members. */
export function saveGym(context: BackendContext, { gymId, details }: SaveGymInput): Promise<void> {
  const reference = getGymReference(context, gymId);
  return context.firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(reference);
    if (exists) transaction.update(reference, createDetailFields(details));
    else transaction.create(reference, createGymDocument(details));
  });
}
