import type { AuthorizationGrant, Provider } from '@onetwo/domain/account/provider';

/** Creates the grant that `fakeProviderClient` exchanges for the identity `subject`. */
export function createFakeGrant(provider: Provider, subject: string): AuthorizationGrant {
  return { provider, code: subject, codeVerifier: '', state: '', rawNonce: 'unused' };
}
