import { MINUTE_MS } from '@onetwo/domain/common/durations';
import { FieldValue, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import type { DocumentChange } from '../common/triggers';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

function isDatedAfterArrival(entry: DocumentSnapshot): boolean {
  const createdAt: unknown = entry.get('createdAt');
  if (!(createdAt instanceof Timestamp) || !entry.createTime) return false;
  return createdAt.toMillis() > entry.createTime.toMillis() + CLOCK_TOLERANCE_MS;
}

/**
 * Moves an entry's `createdAt` back to the time at which the server first stored it. The value
 * comes from the device's clock, and a future one would keep the entry atop its followers' feeds.
 */
export async function limitCreationTime(
  { firestore }: BackendContext,
  { after }: DocumentChange<unknown>,
): Promise<void> {
  if (!isDatedAfterArrival(after)) return;
  await firestore.runTransaction(async (transaction) => {
    const entry = await transaction.get(after.ref);
    if (!entry.createTime || !isDatedAfterArrival(entry)) return;
    transaction.update(entry.ref, {
      // Feed cursors hold whole milliseconds.
      createdAt: Timestamp.fromMillis(entry.createTime.toMillis()),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
