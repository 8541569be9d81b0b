import type { Provider } from '@onetwo/domain/account/provider';
import { importPKCS8, SignJWT } from 'jose';
import type { Settings } from '../settings';

interface ProviderCredentials {
  issuerUrl: string;
  clientId: string;
  clientSecret: string;
}

/** Apple has no fixed secret: the client signs a short-lived token with its private key. */
async function signAppleClientSecret(settings: Settings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_KEY_ID })
    .setIssuer(settings.APPLE_TEAM_ID)
    .setSubject(settings.APPLE_CLIENT_ID)
    .setAudience(settings.APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(settings.APPLE_PRIVATE_KEY, 'ES256'));
}

export async function getProviderCredentials(
  settings: Settings,
  provider: Provider,
): Promise<ProviderCredentials> {
  const prefix = provider.toUpperCase() as Uppercase<Provider>;
  return {
    issuerUrl: settings[`${prefix}_ISSUER`],
    clientId: settings[`${prefix}_CLIENT_ID`],
    clientSecret:
      prefix === 'APPLE'
        ? await signAppleClientSecret(settings)
        : settings[`${prefix}_CLIENT_SECRET`],
  };
}
