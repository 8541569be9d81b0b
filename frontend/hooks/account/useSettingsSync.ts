import { useEffect } from 'react';
import { logError } from '../../lib/logError';
import type { Services } from '../../lib/ports';
import {
  readSettings,
  storeServerSettings,
  uploadSettingChanges,
  watchSettings,
} from '../../services/account/settings';
import { useSessionStore } from '../../store/sessionStore';
import { useSettingsStore } from '../../store/settingsStore';
import { useServices } from '../common/useServices';
import { useUid } from './useSession';

function logSyncError(error: unknown): void {
  logError('Settings synchronization failed', error);
}

function isCurrentAccount(uid: string | null): boolean {
  return uid === (useSessionStore.getState().profile?.id ?? null);
}

async function loadSettings(services: Services, uid: string | null): Promise<void> {
  const settings = await readSettings(services, uid);
  if (isCurrentAccount(uid)) useSettingsStore.setState(settings);
}

/** Keeps the settings store equal to the current account's settings. */
export function useSettingsSync(): void {
  const services = useServices();
  const uid = useUid();

  useEffect(() => {
    loadSettings(services, uid).catch(logSyncError);
    if (uid === null) return undefined;
    uploadSettingChanges(services, uid).catch(logSyncError);
    return watchSettings(services, uid)((settings) => {
      if (settings === null) return;
      storeServerSettings(services, uid, settings)
        .then(() => loadSettings(services, uid))
        .catch((error) => {
          logSyncError(error);
          // Without SQLite, the server's settings still apply until the app closes.
          if (isCurrentAccount(uid)) useSettingsStore.setState(settings);
        });
    }, logSyncError);
  }, [services, uid]);
}
