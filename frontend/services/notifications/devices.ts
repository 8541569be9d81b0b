import { deviceRegistrationSchema, deviceSchema } from '@onetwo/domain/notifications/device';
import { doc, setDoc } from 'firebase/firestore';
import { defineStoredValue } from '../../lib/database/storedValues';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { createDocumentId, fetchDocument } from '../common/documents';
import { sendRequest } from '../common/request';
import { createTaskQueue } from '../common/taskQueue';

/** In the device's database, not the account's, because it must outlive a sign-out. */
const storedRegistration = defineStoredValue('deviceRegistration', deviceRegistrationSchema);
const runInOrder = createTaskQueue();

async function unregisterOtherAccount(services: Services, uid: string | null): Promise<void> {
  const { databases, notifier } = services;
  const registration = await storedRegistration.read(databases, null);
  if (registration === null || registration.userId === uid) return;
  // On iOS this stops pushes at once, also without a connection.
  await notifier
    .deletePushToken()
    .catch((error) => logError('Deleting the push token failed', error));
  await callFunction(services, 'notifications-unregisterDevice', registration);
  await storedRegistration.delete(databases, null);
}

async function registerAccount(services: Services, uid: string): Promise<void> {
  const { databases, firestore, notifier } = services;
  if ((await notifier.getPermission()) !== 'granted') return;
  const pushToken = await notifier.getPushToken();
  if (pushToken === null) return;

  const registration = await storedRegistration.read(databases, null);
  const deviceId = registration?.deviceId ?? createDocumentId(firestore);
  await storedRegistration.write(databases, null, { userId: uid, deviceId });
  const reference = doc(firestore, 'users', uid, 'devices', deviceId);
  const device = await fetchDocument(reference, deviceSchema);
  if (device?.token !== pushToken.token) await sendRequest(() => setDoc(reference, pushToken));
}

/**
 * Makes this device receive the pushes of `uid` alone, or none for a guest. It never asks for
 * permission, and the next call completes one that failed.
 */
export function syncDeviceRegistration(services: Services, uid: string | null): Promise<void> {
  return runInOrder(services, async () => {
    await unregisterOtherAccount(services, uid);
    if (uid !== null) await registerAccount(services, uid);
  });
}
