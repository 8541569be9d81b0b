import type { AuthorizationGrant, Provider, SignInToken } from '@onetwo/domain/account/provider';
import {
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  type Auth,
  type UserCredential,
} from 'firebase/auth';
import type { Services } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { requireConnection } from '../common/request';
import { fetchOwnProfile } from './profiles';

function signInToFirebase(
  auth: Auth,
  token: SignInToken,
  { provider, rawNonce }: AuthorizationGrant,
): Promise<UserCredential> {
  if (token.kind === 'customToken') return signInWithCustomToken(auth, token.customToken);
  const credential = new OAuthProvider(`${provider}.com`).credential({
    idToken: token.idToken,
    rawNonce,
  });
  return signInWithCredential(auth, credential);
}

export async function signInWithProvider(
  services: Services,
  provider: Provider,
): Promise<'signedIn' | 'cancelled'> {
  requireConnection();
  const grant = await services.providerAuthorizer.authorize(provider);
  if (grant === null) return 'cancelled';

  const token = await callFunction<SignInToken>(
    services,
    'account-exchangeAuthorizationGrant',
    grant,
  );
  const { user } = await signInToFirebase(services.auth, token, grant);
  // Without a readable profile the user would be neither a member nor a guest who can retry.
  try {
    await fetchOwnProfile(services, user.uid);
  } catch (error) {
    await signOut(services.auth);
    throw error;
  }
  return 'signedIn';
}

export function signOutMember({ auth }: Services): Promise<void> {
  return signOut(auth);
}
