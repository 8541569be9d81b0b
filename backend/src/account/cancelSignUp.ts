import { DAY_MS } from '@onetwo/domain/common/durations';
import { Timestamp, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { BackendContext } from '../common/context';
import {
  deleteAuthUser,
  fetchAuthUser,
  findIdentity,
  findUserId,
  getIdentityReference,
  identitySchema,
  type Identity,
} from './identities';

const SIGN_UP_TIMEOUT_MS = DAY_MS;

/** Never rejects: an outage at the provider must not make us keep a refused user's data. */
function revokeGrant({ providerClient }: BackendContext, identity: Identity): Promise<void> {
  return providerClient
    .revokeIdentity(identity)
    .catch((error) => logger.warn(`Revoking the ${identity.provider} grant failed`, error));
}

/** Removes what signing in created for a user who has no profile. Does nothing to a member. */
export async function cancelSignUp(context: BackendContext, uid: string): Promise<void> {
  const profile = await context.firestore.doc(`users/${uid}`).get();
  const user = await fetchAuthUser(context, uid);
  if (profile.exists || user === null) return;

  const identity = await findIdentity(context, user);
  if (identity) {
    await revokeGrant(context, identity);
    await getIdentityReference(context, identity).delete();
  }
  await deleteAuthUser(context, uid);
}

async function deleteExpiredSignUp(
  context: BackendContext,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const identity = identitySchema.parse(snapshot.data());
  const uid = await findUserId(context, identity);
  if (uid !== null && (await context.firestore.doc(`users/${uid}`).get()).exists) return;
  // The precondition fails if the user has signed in again or signed up since the query.
  await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
  if (uid !== null) await deleteAuthUser(context, uid);
  await revokeGrant(context, identity);
}

/** Cancels the sign-ups that the app could not cancel, because it was offline or uninstalled. */
export async function cancelExpiredSignUps(context: BackendContext, now: number): Promise<void> {
  const { docs } = await context.firestore
    .collection('providerIdentities')
    .where('signUpStartedAt', '<', Timestamp.fromMillis(now - SIGN_UP_TIMEOUT_MS))
    .get();
  for (const snapshot of docs) {
    await deleteExpiredSignUp(context, snapshot).catch((error) =>
      logger.error(`Cancelling the sign-up of identity ${snapshot.id} failed`, error),
    );
  }
}
