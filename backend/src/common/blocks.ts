import type { BackendContext } from './context';

/** Returns whether either member has blocked the other. */
export async function hasBlockBetween(
  { firestore }: BackendContext,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const snapshots = await firestore.getAll(
    firestore.doc(`users/${firstUserId}/blocks/${secondUserId}`),
    firestore.doc(`users/${secondUserId}/blocks/${firstUserId}`),
  );
  return snapshots.some((snapshot) => snapshot.exists);
}
