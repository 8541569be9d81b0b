import { deviceSchema } from '@onetwo/domain/notifications/device';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import type { DocumentChange } from '../common/triggers';

/**
 * Keeps only the latest registration of a push token. An account that signed out offline could not
 * delete its own, and its pushes must not reach the phone's next user.
 */
export async function removeSupersededDevices(
  { firestore }: BackendContext,
  { after }: DocumentChange<unknown>,
): Promise<void> {
  const device = parseSnapshot(after, deviceSchema);
  if (!device) return;
  const { docs } = await firestore
    .collectionGroup('devices')
    .where('token', '==', device.token)
    .get();
  const superseded = docs
    .sort((first, second) => second.updateTime.toMillis() - first.updateTime.toMillis())
    .slice(1);
  await Promise.all(superseded.map(({ ref }) => ref.delete()));
}
