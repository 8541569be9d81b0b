import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import appJson from '../frontend/app.json';

const FRONTEND_DIRECTORY = path.resolve(__dirname, '../frontend');

/** Differs from a release's, so that both can be installed on one phone. */
const APPLICATION_ID = 'com.example.onetwo.dev';

/** The app's native configuration, with its relative file paths resolved against `frontend/`. */
const appConfig = JSON.parse(JSON.stringify(appJson.expo), (_key, value: unknown) =>
  typeof value === 'string' && value.startsWith('./')
    ? path.join(FRONTEND_DIRECTORY, value)
    : value,
) as ExpoConfig;

export default {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...appConfig.android, package: APPLICATION_ID },
  plugins: [...(appConfig.plugins ?? []), 'expo-dev-client'],
  // Route types are generated in frontend/, which holds the routes.
  experiments: { ...appConfig.experiments, typedRoutes: false },
  extra: { supportEmail: 'support@example.com' },
  web: { output: 'single' },
} satisfies ExpoConfig;
