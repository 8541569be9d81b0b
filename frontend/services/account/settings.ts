import {
  applySettingChanges,
  DEFAULT_SETTINGS,
  settingChangesSchema,
  settingsSchema,
  type SettingChanges,
  type Settings,
} from '@onetwo/domain/account/settings';
import { doc, setDoc, type DocumentReference } from 'firebase/firestore';
import { defineStoredValue } from '../../lib/database/storedValues';
import { getDeviceLocale } from '../../lib/i18n';
import type { Services } from '../../lib/ports';
import { watchDocument, type Subscribe } from '../common/documents';
import { createTaskQueue } from '../common/taskQueue';

const serverSettings = defineStoredValue('serverSettings', settingsSchema);
/** Changes that the server has not acknowledged. A guest's stay here. */
const changedSettings = defineStoredValue('changedSettings', settingChangesSchema);
/** Orders the edits of `changedSettings`, each of which reads it first. */
const runInOrder = createTaskQueue();

function getSettingsReference({ firestore }: Services, uid: string): DocumentReference {
  return doc(firestore, 'users', uid, 'private', 'settings');
}

export function getDefaultSettings(): Settings {
  return { ...DEFAULT_SETTINGS, locale: getDeviceLocale() };
}

export async function readSettings({ databases }: Services, uid: string | null): Promise<Settings> {
  const [settings, changes] = await Promise.all([
    serverSettings.read(databases, uid),
    changedSettings.read(databases, uid),
  ]);
  return applySettingChanges(settings ?? getDefaultSettings(), changes ?? {});
}

/** Stores `changes` on the device. `uploadSettingChanges` sends a member's to the server. */
export function storeSettingChanges(
  { databases }: Services,
  uid: string | null,
  changes: SettingChanges,
): Promise<void> {
  return runInOrder(databases, async () => {
    const earlierChanges = await changedSettings.read(databases, uid);
    await changedSettings.write(databases, uid, applySettingChanges(earlierChanges ?? {}, changes));
  });
}

/** Has no timeout: while offline, Firestore holds the write until it reconnects. */
export async function uploadSettingChanges(services: Services, uid: string): Promise<void> {
  const changes = await changedSettings.read(services.databases, uid);
  if (changes === null) return;
  // updateDoc would replace the whole `notifications` map; a merge keeps its other toggles.
  await setDoc(getSettingsReference(services, uid), changes, { merge: true });
  await runInOrder(services.databases, async () => {
    const latestChanges = await changedSettings.read(services.databases, uid);
    if (JSON.stringify(latestChanges) === JSON.stringify(changes)) {
      await changedSettings.delete(services.databases, uid);
    }
  });
}

export function watchSettings(services: Services, uid: string): Subscribe<Settings | null> {
  return watchDocument(getSettingsReference(services, uid), settingsSchema);
}

export function storeServerSettings(
  { databases }: Services,
  uid: string,
  settings: Settings,
): Promise<void> {
  return serverSettings.write(databases, uid, settings);
}
