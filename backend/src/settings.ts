import {
  addressSchema,
  parseEnvironment,
  requiredTextSchema,
} from '@onetwo/domain/environment/environment';
import { PROVIDER_ISSUERS } from '@onetwo/domain/oauth/oauth';
import * as z from 'zod';

const EXAMPLE_FILE = 'backend/.env.example';

const variablesSchema = z.object({
  SUPPORT_EMAIL: z.email(),
  AUTH_CALLBACK_URL: addressSchema,
  KAKAO_CLIENT_ID: requiredTextSchema,
  KAKAO_ISSUER: addressSchema.default(PROVIDER_ISSUERS.kakao),
  KAKAO_API_URL: addressSchema.default('https://kapi.kakao.com'),
  NAVER_CLIENT_ID: requiredTextSchema,
  NAVER_ISSUER: addressSchema.default(PROVIDER_ISSUERS.naver),
  GOOGLE_CLIENT_ID: requiredTextSchema,
  GOOGLE_ISSUER: addressSchema.default(PROVIDER_ISSUERS.google),
  APPLE_CLIENT_ID: requiredTextSchema,
  APPLE_ISSUER: addressSchema.default(PROVIDER_ISSUERS.apple),
  APPLE_BUNDLE_ID: requiredTextSchema,
  APPLE_TEAM_ID: requiredTextSchema,
  APPLE_KEY_ID: requiredTextSchema,
  S3_BUCKET_URL: addressSchema,
  S3_REGION: requiredTextSchema,
  PUSH_GATEWAY_URL: addressSchema,
});

const secretsSchema = z.object({
  KAKAO_CLIENT_SECRET: requiredTextSchema,
  KAKAO_ADMIN_KEY: requiredTextSchema,
  NAVER_CLIENT_SECRET: requiredTextSchema,
  GOOGLE_CLIENT_SECRET: requiredTextSchema,
  APPLE_PRIVATE_KEY: requiredTextSchema,
  S3_ACCESS_KEY_ID: requiredTextSchema,
  S3_SECRET_ACCESS_KEY: requiredTextSchema,
  PUSH_GATEWAY_TOKEN: requiredTextSchema,
});

const settingsSchema = variablesSchema.extend(secretsSchema.shape);

export type Settings = z.infer<typeof settingsSchema>;

/**
 * Adapters read their settings on use. The Firebase CLI loads the entry point without any, to
 * discover the Functions.
 */
export type SettingsReader = () => Settings;

/** The settings that live in Secret Manager. */
export const SECRET_NAMES = Object.keys(secretsSchema.shape);

/** Returns the settings that are not secret, which the build writes beside the bundle. */
export function parseVariables(environment: NodeJS.Dict<string>): z.infer<typeof variablesSchema> {
  return parseEnvironment(variablesSchema, environment, EXAMPLE_FILE);
}

export function parseSettings(environment: NodeJS.Dict<string>): Settings {
  return parseEnvironment(settingsSchema, environment, EXAMPLE_FILE);
}
