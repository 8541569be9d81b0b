import type { ProviderClient } from '@onetwo/backend/common/ports';

/** Takes the grant's code as the subject. The Auth emulator accepts JSON claims as an ID token. */
export const fakeProviderClient: ProviderClient = {
  exchangeGrant: async ({ provider, code }) => ({
    provider,
    subject: code,
    refreshToken: null,
    idToken: JSON.stringify({ sub: code }),
  }),
  revokeIdentity: async () => {},
};
