import type { Settings } from '@onetwo/domain/account/settings';
import type { Services } from '@onetwo/frontend/lib/ports';
import { useSettingsStore } from '@onetwo/frontend/store/settingsStore';
import { router, type Href } from 'expo-router';
import { prepareSession } from '../prepareSession';

declare global {
  interface Window {
    /** Lets a browser test change the language or text size without storing it. */
    overrideSettings(settings: Partial<Settings>): void;
    openPath(path: string): void;
  }
}

/** As on a phone, Korean breaks by word and a multiline input grows with its text. */
const PHONE_CSS = 'body { word-break: keep-all } textarea { field-sizing: content }';

let stopOverriding: (() => void) | undefined;

/** Applies `overrides` again whenever stored settings replace them. */
function overrideSettings(overrides: Partial<Settings>): void {
  stopOverriding?.();
  useSettingsStore.setState(overrides);
  stopOverriding = useSettingsStore.subscribe(() =>
    queueMicrotask(() => overrideSettings(overrides)),
  );
}

/** Handles `?login={uid}` and `?login=guest`, which skip onboarding and sign-in. */
export async function applyPreviewControls(services: Services): Promise<void> {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_CSS }));
  window.overrideSettings = overrideSettings;
  window.openPath = (path) => router.push(path as Href);

  const url = new URL(window.location.href);
  const login = url.searchParams.get('login');
  if (login === null) return;
  url.searchParams.delete('login');
  window.history.replaceState(null, '', url);
  await prepareSession(services, login);
}
