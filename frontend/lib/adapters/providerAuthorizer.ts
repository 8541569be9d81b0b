import type { AuthorizationGrant, Provider } from '@onetwo/domain/account/provider';
import { AppError } from '@onetwo/domain/common/errors';
import { APP_REDIRECT_URL, supportsPkce } from '@onetwo/domain/oauth/oauth';
import { AuthRequest, fetchDiscoveryAsync, type DiscoveryDocument } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import pTimeout from 'p-timeout';
import { logError } from '../logError';
import type { ProviderAuthorizer } from '../ports';

const DISCOVERY_TIMEOUT_MS = 10_000;

/** The standard error for a refusal on the consent page, and Apple's. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** The app asks for no name or e-mail address, only for the user's id. */
const PROVIDER_PARAMETERS: Record<Provider, Record<string, string>> = {
  kakao: { scope: 'openid' },
  naver: { scope: 'openid' },
  // Offline access yields the refresh token that account deletion revokes.
  google: { scope: 'openid', access_type: 'offline', prompt: 'select_account' },
  // Any scope would force `form_post`.
  apple: { response_mode: 'query' },
};

interface AuthorizerOptions {
  /** The address of `web-authorizationCallback`. */
  callbackUrl: string;
  issuers: Record<Provider, string>;
  clientIds: Record<Provider, string>;
}

async function discoverEndpoints(issuer: string): Promise<DiscoveryDocument> {
  try {
    return await pTimeout(fetchDiscoveryAsync(issuer), { milliseconds: DISCOVERY_TIMEOUT_MS });
  } catch (error) {
    logError(`Discovery of issuer ${issuer} failed`, error);
    throw new AppError('account.errors.providerUnavailable');
  }
}

export function createProviderAuthorizer(options: AuthorizerOptions): ProviderAuthorizer {
  async function authorizeUser(provider: Provider): Promise<AuthorizationGrant | null> {
    const discovery = await discoverEndpoints(options.issuers[provider]);
    const rawNonce = randomUUID();
    const request = new AuthRequest({
      clientId: options.clientIds[provider],
      redirectUri: options.callbackUrl,
      state: randomUUID(),
      usePKCE: supportsPkce(provider),
      extraParams: {
        ...PROVIDER_PARAMETERS[provider],
        // Only the hash passes through the browser, so an intercepted code is of no use.
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      },
    });

    // `promptAsync` would wait for the callback's address, not for the app's.
    const authorizationUrl = await request.makeAuthUrlAsync(discovery);
    const session = await openAuthSessionAsync(authorizationUrl, APP_REDIRECT_URL);
    if (session.type !== 'success') return null;

    const result = request.parseReturnUrl(session.url);
    if (result.type === 'error' && CANCELLATION_ERRORS.includes(result.error?.code ?? '')) {
      return null;
    }
    if (result.type !== 'success' || !result.params.code) {
      throw new AppError('account.errors.signInFailed');
    }
    const { state, codeVerifier = '' } = request;
    return { provider, code: result.params.code, codeVerifier, state, rawNonce };
  }

  return { authorize: authorizeUser };
}
