import { createHash } from 'node:crypto';
import type { AuthorizationGrant } from '@onetwo/domain/account/provider';
import { AppError } from '@onetwo/domain/common/errors';
import { supportsPkce } from '@onetwo/domain/oauth/oauth';
import * as logger from 'firebase-functions/logger';
import { errors } from 'jose';
import * as z from 'zod';
import type { ProviderClient } from '../common/ports';
import type { Settings } from '../settings';
import { fetchWithTimeout } from './http';
import { discoverIssuer } from './openIdIssuer';
import { getProviderCredentials } from './providerCredentials';

type ExchangeResult = ReturnType<ProviderClient['exchangeGrant']>;

const tokenResponseSchema = z.object({
  id_token: z.string().optional(),
  refresh_token: z.string().optional(),
  error: z.string().optional(),
  /** Kakao's own code, such as `KOE320`. */
  error_code: z.string().optional(),
});

/** The provider responded, and the response does not prove an identity. */
class GrantRejectedError extends Error {}

/** Drops `error_description`, in which Kakao repeats the authorization code. */
async function requestTokens(
  tokenEndpoint: string,
  parameters: Record<string, string>,
): Promise<{ idToken: string; refreshToken: string | null }> {
  const body = new URLSearchParams(parameters);
  const response = await fetchWithTimeout(tokenEndpoint, { method: 'POST', body });
  if (response.status >= 500 || response.status === 429) {
    throw new Error(`Token endpoint returned HTTP status ${response.status}`);
  }
  const tokens = tokenResponseSchema.parse(await response.json());
  // Naver can report an error with HTTP status 200.
  if (tokens.error) throw new GrantRejectedError(tokens.error_code ?? tokens.error);
  if (!tokens.id_token) throw new GrantRejectedError('No id_token: is OpenID Connect enabled?');
  return { idToken: tokens.id_token, refreshToken: tokens.refresh_token ?? null };
}

async function fetchIdentity(settings: Settings, grant: AuthorizationGrant): ExchangeResult {
  const { provider } = grant;
  const { issuerUrl, clientId, clientSecret } = await getProviderCredentials(settings, provider);
  const issuer = await discoverIssuer(issuerUrl);
  const { idToken, refreshToken } = await requestTokens(issuer.tokenEndpoint, {
    grant_type: 'authorization_code',
    code: grant.code,
    client_id: clientId,
    client_secret: clientSecret,
    redirect_uri: settings.AUTH_CALLBACK_URL,
    ...(supportsPkce(provider) && { code_verifier: grant.codeVerifier }),
  });

  const { sub: subject, nonce } = await issuer.verifyToken(idToken, clientId);
  if (nonce !== createHash('sha256').update(grant.rawNonce).digest('hex')) {
    throw new GrantRejectedError('The nonce claim is not the hash of rawNonce');
  }
  // A numeric claim has already lost digits above 2^53 and could name another user.
  if (typeof subject !== 'string' || subject === '') {
    throw new GrantRejectedError('The sub claim is not a string');
  }
  // Kakao unlinks by user id, so its token need not be stored.
  return { provider, subject, idToken, refreshToken: provider === 'kakao' ? null : refreshToken };
}

export async function exchangeGrant(settings: Settings, grant: AuthorizationGrant): ExchangeResult {
  try {
    return await fetchIdentity(settings, grant);
  } catch (error) {
    // Only the message is logged: a `JOSEError` carries the token's claims.
    const message = `Sign-in with ${grant.provider} failed: ${String(error)}`;
    if (error instanceof GrantRejectedError || error instanceof errors.JOSEError) {
      logger.warn(message);
      throw new AppError('account.errors.signInFailed');
    }
    logger.error(message);
    throw new AppError('account.errors.providerUnavailable');
  }
}
