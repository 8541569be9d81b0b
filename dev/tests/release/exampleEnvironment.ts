import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseSettings, SECRET_NAMES } from '@onetwo/backend/settings';
import { ROOT_DIRECTORY } from '../../environment/paths';

/** The discard port. A test that reaches a service which it did not start fails on loopback. */
const UNUSED_ADDRESS = 'http://127.0.0.1:9';

export const appleKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export function readExampleEnvironment(workspace: 'backend' | 'frontend') {
  const text = readFileSync(path.join(ROOT_DIRECTORY, workspace, '.env.example'), 'utf8');
  return parseEnv(text) as Record<string, string>;
}

/** Returns every backend setting. A secret's value is `test-{its name}`. */
export function createBackendEnvironment(overrides: Record<string, string> = {}) {
  const addressNames = [
    ...['KAKAO_ISSUER', 'NAVER_ISSUER', 'GOOGLE_ISSUER', 'APPLE_ISSUER'],
    ...['KAKAO_API_URL', 'AUTH_CALLBACK_URL', 'S3_BUCKET_URL', 'PUSH_GATEWAY_URL'],
  ];
  return {
    ...readExampleEnvironment('backend'),
    ...Object.fromEntries(addressNames.map((name) => [name, UNUSED_ADDRESS])),
    ...Object.fromEntries(SECRET_NAMES.map((name) => [name, `test-${name}`])),
    APPLE_PRIVATE_KEY: String(appleKeyPair.privateKey.export({ type: 'pkcs8', format: 'pem' })),
    ...overrides,
  };
}

export function createSettings(overrides: Record<string, string> = {}) {
  return parseSettings(createBackendEnvironment(overrides));
}
