import type { Services } from '../../lib/ports';

/** Removes everything that the device holds of a deleted account. */
export async function clearAccountData({ databases }: Services, uid: string): Promise<void> {
  await databases.delete(uid);
}
