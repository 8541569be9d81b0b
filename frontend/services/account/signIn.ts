import type { Provider, SignInToken } from '@onetwo/domain/account/provider';
import { OAuthProvider, signInWithCredential, signInWithCustomToken, signOut } from 'firebase/auth';
import type { Services } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { requireConnection } from '../common/request';
import { unregisterDevice } from '../notifications/devices';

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
  if (token.kind === 'customToken') {
    await signInWithCustomToken(services.auth, token.customToken);
  } else {
    const credential = new OAuthProvider(`${provider}.com`).credential({
      idToken: token.idToken,
      rawNonce: grant.rawNonce,
    });
    await signInWithCredential(services.auth, credential);
  }
  return 'signedIn';
}

export async function signOutMember(services: Services, uid: string): Promise<void> {
  await unregisterDevice(services, uid);
  await signOut(services.auth);
}
