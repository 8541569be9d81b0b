import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_REDIRECT_URL } from '@onetwo/domain/oauth/oauth';
import appJson from '@onetwo/frontend/app.json';
import { ROOT_DIRECTORY } from '../../../environment/paths';
import { readExampleEnvironment } from '../../release/exampleEnvironment';
import { runExpo } from '../../release/expoCli';

const ANDROID_ALLOWLIST = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  // Up to Android 12 only, to save the share card.
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_ALLOWLIST = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Expo runs the dev launcher's plugin for the whole workspace; it strips this from a release. */
const IOS_DEBUG_KEY = 'NSLocalNetworkUsageDescription';

const INTROSPECT_ARGUMENTS = ['config', '--type', 'introspect', '--json'];

interface Introspection {
  autolinkedModules: string[];
  modResults: {
    ios: { infoPlist: Record<string, unknown> };
    android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
  };
}

let introspection: Introspection;

beforeAll(async () => {
  const output = await runExpo(INTROSPECT_ARGUMENTS, readExampleEnvironment('frontend'));
  introspection = JSON.parse(output)._internal;
});

/** Gradle merges each library's manifest into the app's, which introspection does not show. */
function listLibraryPermissions(): string[] {
  const { dependencies } = require('@onetwo/frontend/package.json');
  return [...introspection.autolinkedModules, ...Object.keys(dependencies)]
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main'))
    .map((directory) => path.join(directory, 'AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => readFileSync(file, 'utf8').match(/<uses-permission[^>]+>/g) ?? [])
    .map((element) => /android:name="([^"]+)"/.exec(element)![1]!);
}

describe('the native configuration', () => {
  it('requests exactly the allowed Android permissions', () => {
    const entries = introspection.modResults.android.manifest.manifest['uses-permission'];
    const names = new Set(listLibraryPermissions());
    for (const { $: attributes } of entries) {
      if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']!);
      else names.add(attributes['android:name']!);
    }
    expect([...names].sort()).toEqual(
      ANDROID_ALLOWLIST.map((name) => `android.permission.${name}`),
    );
  });

  it('describes exactly the allowed iOS permissions', () => {
    const keys = Object.keys(introspection.modResults.ios.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== IOS_DEBUG_KEY,
    );
    expect(keys.sort()).toEqual(IOS_ALLOWLIST);
  });

  it('declares no iOS background mode', () => {
    expect(introspection.modResults.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it.each(['ko', 'en'] as const)('explains every iOS permission in %s', (locale) => {
    expect(Object.keys(appJson.expo.locales[locale].ios)).toEqual(
      expect.arrayContaining(IOS_ALLOWLIST),
    );
  });

  it('links no development client', () => {
    expect(introspection.autolinkedModules.filter((name) => /^expo-dev-/.test(name))).toEqual([]);
  });

  it('registers the scheme of the sign-in redirect', () => {
    expect(new URL(APP_REDIRECT_URL).protocol).toBe(`${appJson.expo.scheme}:`);
  });

  it('names only files that exist', () => {
    const files = JSON.stringify(appJson).match(/\.\/assets\/[^"]+/g)!;
    expect(
      files.filter((file) => !existsSync(path.join(ROOT_DIRECTORY, 'frontend', file))),
    ).toEqual([]);
  });

  it('names a missing setting', async () => {
    const variables = { ...readExampleEnvironment('frontend'), EXPO_PUBLIC_MEDIA_URL: '' };
    await expect(runExpo(['config'], variables)).rejects.toThrow(
      'EXPO_PUBLIC_MEDIA_URL is missing',
    );
  });
});
