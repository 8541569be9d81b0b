import type { AuthorizationGrant, SignInToken } from '@onetwo/domain/account/provider';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import { getIdentityReference, identitySchema, type Identity } from './identities';

/** Verifies the grant with its provider, and returns what the app signs in to Firebase with. */
export async function exchangeAuthorizationGrant(
  context: BackendContext,
  grant: AuthorizationGrant,
): Promise<SignInToken> {
  const { firestore, auth, providerClient } = context;
  const { provider, subject, refreshToken, idToken } = await providerClient.exchangeGrant(grant);
  const reference = getIdentityReference(context, { provider, subject });
  // Firebase assigns the uid for its built-in providers.
  const isBuiltIn = provider === 'google' || provider === 'apple';
  const newUserId = isBuiltIn ? null : firestore.collection('users').doc().id;

  const { userId } = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedIdentity = parseSnapshot(snapshot, identitySchema);
    const isSignedUp = snapshot.exists && snapshot.get('signUpStartedAt') === undefined;
    const identity: Identity = {
      provider,
      subject,
      // Google issues a refresh token only on the first consent.
      refreshToken: refreshToken ?? storedIdentity?.refreshToken ?? null,
      userId: storedIdentity?.userId ?? newUserId,
    };
    transaction.set(
      reference,
      isSignedUp ? identity : { ...identity, signUpStartedAt: FieldValue.serverTimestamp() },
    );
    return identity;
  });

  if (isBuiltIn || userId === null) return { kind: 'idToken', idToken };
  return { kind: 'customToken', customToken: await auth.createCustomToken(userId) };
}
