import type { DeviceRegistration } from '@onetwo/domain/notifications/device';
import type { BackendContext } from '../common/context';

/** The phone calls this after its account has signed out, so `deviceId` is its only credential. */
export async function unregisterDevice(
  { firestore }: BackendContext,
  { userId, deviceId }: DeviceRegistration,
): Promise<void> {
  await firestore.doc(`users/${userId}/devices/${deviceId}`).delete();
}
