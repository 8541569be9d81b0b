import { exchangeGrant } from '@onetwo/backend/adapters/exchangeGrant';
import { providerSchema, type Provider } from '@onetwo/domain/account/provider';
import * as logger from 'firebase-functions/logger';
import { decodeJwt, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { requestGrant } from '../../release/authorizationGrant';
import { appleKeyPair, createSettings } from '../../release/exampleEnvironment';
import { startOpenIdServer, type OpenIdServer } from '../../release/openIdServer';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn(), error: jest.fn() }));

const REJECTED = { reason: 'account.errors.signInFailed' };
const UNAVAILABLE = { reason: 'account.errors.providerUnavailable' };

let server: OpenIdServer;

beforeAll(async () => {
  server = await startOpenIdServer();
});
afterEach(() => {
  server.service.removeAllListeners();
  jest.clearAllMocks();
});
afterAll(() => server.stop());

async function signIn(provider: Provider, grantOverrides = {}) {
  const grant = await requestGrant(server.url, provider);
  return exchangeGrant(createSettings(server.variables), { ...grant, ...grantOverrides });
}

function overrideClaims(claims: object) {
  server.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, claims));
}

function overrideResponse(statusCode: number, body: object) {
  server.service.on('beforeResponse', (response) => Object.assign(response, { statusCode, body }));
}

async function captureTokenRequest(provider: Provider): Promise<Record<string, string>> {
  const listener = jest.fn();
  server.service.on('beforeResponse', listener);
  await signIn(provider);
  return listener.mock.calls[0][1].body;
}

describe('exchangeGrant', () => {
  it.each(providerSchema.options)('returns the verified identity from %s', async (provider) => {
    overrideClaims({ sub: 'user-1' });
    expect(await signIn(provider)).toMatchObject({ provider, subject: 'user-1' });
  });

  it('keeps every digit of a Kakao id above 2^53', async () => {
    overrideClaims({ sub: '1376016924429759243' });
    expect((await signIn('kakao')).subject).toBe('1376016924429759243');
  });

  it("returns Naver's refresh token, for revocation", async () => {
    expect((await signIn('naver')).refreshToken).toEqual(expect.any(String));
  });

  it('sends the client secret and the registered callback', async () => {
    expect(await captureTokenRequest('naver')).toMatchObject({
      client_secret: 'test-NAVER_CLIENT_SECRET',
      redirect_uri: createSettings().AUTH_CALLBACK_URL,
    });
  });

  it("signs Apple's client secret with the team's key", async () => {
    const { client_secret: clientSecret } = await captureTokenRequest('apple');
    const settings = createSettings();
    expect(await jwtVerify(clientSecret!, appleKeyPair.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: settings.APPLE_KEY_ID },
      payload: { iss: settings.APPLE_TEAM_ID, sub: settings.APPLE_CLIENT_ID, aud: server.url },
    });
  });

  it.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['a past expiry', { exp: Date.UTC(2020, 0, 1) / 1000 }],
    ['no nonce', { nonce: undefined }],
    ['a numeric subject', { sub: 2 ** 60 }],
  ])('rejects a token with %s', async (_description, claims) => {
    overrideClaims(claims);
    await expect(signIn('kakao')).rejects.toMatchObject(REJECTED);
  });

  it('rejects a wrong nonce', async () => {
    await expect(signIn('apple', { rawNonce: 'another-nonce' })).rejects.toMatchObject(REJECTED);
  });

  it('rejects a wrong PKCE verifier', async () => {
    const codeVerifier = 'x'.repeat(64);
    await expect(signIn('google', { codeVerifier })).rejects.toMatchObject(REJECTED);
  });

  it('rejects valid claims that another key signed', async () => {
    const { rawNonce, ...grant } = await requestGrant(server.url, 'naver');
    const settings = createSettings(server.variables);
    const { idToken } = await exchangeGrant(settings, { ...grant, rawNonce });
    const forgedToken = await new SignJWT(decodeJwt(idToken))
      .setProtectedHeader({ alg: 'RS256' })
      .sign((await generateKeyPair('RS256')).privateKey);
    overrideResponse(200, { id_token: forgedToken });
    await expect(signIn('naver', { rawNonce })).rejects.toMatchObject(REJECTED);
  });

  it('rejects a code that was already used', async () => {
    const grant = await requestGrant(server.url, 'kakao');
    await signIn('kakao', grant);
    await expect(signIn('kakao', grant)).rejects.toMatchObject(REJECTED);
  });

  it('rejects an error inside HTTP 200', async () => {
    overrideResponse(200, { error: 'invalid_request', error_description: 'no valid data' });
    await expect(signIn('naver')).rejects.toMatchObject(REJECTED);
  });

  it("logs the provider's error code without its description", async () => {
    const body = { error: 'invalid_grant', error_code: 'KOE320', error_description: 'code=abc' };
    overrideResponse(400, body);
    await signIn('kakao').catch(() => null);
    expect(jest.mocked(logger.warn).mock.calls).toEqual([
      ['Sign-in with kakao failed: Error: KOE320'],
    ]);
  });

  it('reports HTTP 503 as an outage', async () => {
    overrideResponse(503, { error: 'temporarily_unavailable' });
    await expect(signIn('naver')).rejects.toMatchObject(UNAVAILABLE);
  });

  it('reports an unreachable provider as an outage', async () => {
    const grant = await requestGrant(server.url, 'google');
    await expect(exchangeGrant(createSettings(), grant)).rejects.toMatchObject(UNAVAILABLE);
  });
});
