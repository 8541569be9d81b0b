import {
  addressSchema,
  parseEnvironment,
  requiredTextSchema,
} from '@onetwo/domain/environment/environment';
import * as z from 'zod';

const EXAMPLE_FILE = 'frontend/.env.example';

const appSettingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredTextSchema,
  EXPO_PUBLIC_MEDIA_URL: addressSchema,
  EXPO_PUBLIC_AUTH_CALLBACK_URL: addressSchema,
  EXPO_PUBLIC_KAKAO_CLIENT_ID: requiredTextSchema,
  EXPO_PUBLIC_NAVER_CLIENT_ID: requiredTextSchema,
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: requiredTextSchema,
  EXPO_PUBLIC_APPLE_CLIENT_ID: requiredTextSchema,
});

const buildSettingsSchema = appSettingsSchema.extend({
  APPLICATION_ID: z.string().regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i),
  GOOGLE_SERVICES_FILE: requiredTextSchema,
  SUPPORT_EMAIL: z.email(),
});

/** Validates everything that a build needs, before it starts. */
export function parseBuildSettings(
  environment: Record<string, string | undefined>,
): z.infer<typeof buildSettingsSchema> {
  return parseEnvironment(buildSettingsSchema, environment, EXAMPLE_FILE);
}

export function readAppSettings(): z.infer<typeof appSettingsSchema> {
  // Expo inlines a variable only where it is written out in full.
  const environment = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_MEDIA_URL: process.env.EXPO_PUBLIC_MEDIA_URL,
    EXPO_PUBLIC_AUTH_CALLBACK_URL: process.env.EXPO_PUBLIC_AUTH_CALLBACK_URL,
    EXPO_PUBLIC_KAKAO_CLIENT_ID: process.env.EXPO_PUBLIC_KAKAO_CLIENT_ID,
    EXPO_PUBLIC_NAVER_CLIENT_ID: process.env.EXPO_PUBLIC_NAVER_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
    EXPO_PUBLIC_APPLE_CLIENT_ID: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
  };
  return parseEnvironment(appSettingsSchema, environment, EXAMPLE_FILE);
}
