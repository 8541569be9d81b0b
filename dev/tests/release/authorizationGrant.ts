import { createHash, randomUUID } from 'node:crypto';
import type { AuthorizationGrant, Provider } from '@onetwo/domain/account/provider';

/** Obtains a code from the OpenID server at `issuerUrl`, as the app does. */
export async function requestGrant(issuerUrl: string, provider: Provider) {
  const [codeVerifier, rawNonce, state] = [randomUUID().repeat(2), randomUUID(), randomUUID()];
  const query = new URLSearchParams({
    response_type: 'code',
    redirect_uri: issuerUrl,
    nonce: createHash('sha256').update(rawNonce).digest('hex'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const response = await fetch(`${issuerUrl}/authorize?${query}`, { redirect: 'manual' });
  const code = new URL(response.headers.get('Location')!).searchParams.get('code')!;
  return { provider, code, codeVerifier, state, rawNonce } satisfies AuthorizationGrant;
}
