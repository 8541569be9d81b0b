import { idSchema } from '@onetwo/domain/common/document';
import { deviceSchema } from '@onetwo/domain/notifications/device';
import { deleteDoc, doc, setDoc, type DocumentReference } from 'firebase/firestore';
import { defineStoredValue } from '../../lib/database/storedValues';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import { createDocumentId, fetchDocument } from '../common/documents';
import { sendRequest } from '../common/request';

const UNREGISTER_TIMEOUT_MS = 3000;

const storedDeviceId = defineStoredValue('pushDeviceId', idSchema);

function getDeviceReference(
  { firestore }: Services,
  uid: string,
  deviceId: string,
): DocumentReference {
  return doc(firestore, 'users', uid, 'devices', deviceId);
}

/** Stores this device's push token for `uid`, if notifications are allowed. Never asks. */
export async function registerDevice(services: Services, uid: string): Promise<void> {
  const { databases, firestore, notifier } = services;
  if ((await notifier.getPermission()) !== 'granted') return;
  const pushToken = await notifier.getPushToken();
  if (pushToken === null) return;

  const deviceId = (await storedDeviceId.read(databases, uid)) ?? createDocumentId(firestore);
  await storedDeviceId.write(databases, uid, deviceId);
  const reference = getDeviceReference(services, uid, deviceId);
  const device = await fetchDocument(reference, deviceSchema);
  if (device?.token !== pushToken.token) await sendRequest(() => setDoc(reference, pushToken));
}

/**
 * Stops pushes for `uid` on this device. Call it before signing out. It never rejects, so that a
 * member can sign out offline; the server drops the token when another account registers it.
 */
export async function unregisterDevice(services: Services, uid: string): Promise<void> {
  try {
    const deviceId = await storedDeviceId.read(services.databases, uid);
    if (deviceId === null) return;
    const reference = getDeviceReference(services, uid, deviceId);
    await sendRequest(() => deleteDoc(reference), UNREGISTER_TIMEOUT_MS);
  } catch (error) {
    logError('Unregistering the push token failed', error);
  }
}
