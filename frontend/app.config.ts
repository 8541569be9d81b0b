// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { parseBuildSettings } from './lib/adapters/appSettings';

/** Adds the team's own values to `app.json`, and stops a build that lacks one. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings = parseBuildSettings(process.env);
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: settings.APPLICATION_ID },
    android: {
      ...config.android,
      package: settings.APPLICATION_ID,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    },
    extra: { ...config.extra, supportEmail: settings.SUPPORT_EMAIL },
  };
}
