import { warn } from 'firebase-functions/logger';
import type { BackendContext } from '../common/context';
import { fetchAuthUser, findIdentity, getIdentityReference } from './identities';

/** Removes what signing in created for a user who has no profile. Does nothing to a member. */
export async function cancelSignUp(context: BackendContext, uid: string): Promise<void> {
  const profile = await context.firestore.doc(`users/${uid}`).get();
  const user = await fetchAuthUser(context, uid);
  if (profile.exists || user === null) return;

  const identity = await findIdentity(context, user);
  if (identity) {
    // An outage at the provider must not make us keep a refused user's data.
    await context.providerClient
      .revokeIdentity(identity)
      .catch((error) => warn(`Revoking the ${identity.provider} grant failed`, error));
    await getIdentityReference(context, identity).delete();
  }
  await context.auth.deleteUser(uid);
}
