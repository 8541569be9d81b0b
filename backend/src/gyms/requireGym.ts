import { AppError } from '@onetwo/domain/common/errors';
import { gymSchema, type Gym } from '@onetwo/domain/gyms/gym';
import type { BackendContext } from '../common/context';
import { fetchDocument } from '../common/documents';
import { getGymReference } from './references';

export function fetchGym(context: BackendContext, gymId: string): Promise<Gym | null> {
  return fetchDocument(getGymReference(context, gymId), gymSchema);
}

export async function requireGym(context: BackendContext, gymId: string): Promise<Gym> {
  const gym = await fetchGym(context, gymId);
  if (!gym) throw new AppError('common.errors.notFound');
  return gym;
}

/** Returns the gym if its `coachIds` holds `userId`, and refuses anyone else. */
export async function requireCoachedGym(
  context: BackendContext,
  gymId: string,
  userId: string,
): Promise<Gym> {
  const gym = await fetchGym(context, gymId);
  if (!gym?.coachIds.includes(userId)) throw new AppError('common.errors.forbidden');
  return gym;
}
