import { createHash } from 'node:crypto';
import { providerSchema, type Provider } from '@onetwo/domain/account/provider';
import type { UserRecord } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { BackendContext } from '../common/context';
import { fetchDocument, fetchDocuments } from '../common/documents';

/** `providerIdentities/{id}`. A Google or Apple identity has no `userId` until sign-up ends. */
export const identitySchema = z.object({
  provider: providerSchema,
  subject: z.string(),
  refreshToken: z.string().nullable(),
  userId: z.string().nullable(),
});
export type Identity = z.infer<typeof identitySchema>;

type IdentityKey = Pick<Identity, 'provider' | 'subject'>;

const PROVIDERS_BY_FIREBASE_ID: Record<string, Provider> = {
  'google.com': 'google',
  'apple.com': 'apple',
};

/** Hashes the subject, because it may hold characters that a document id cannot. */
export function getIdentityPath({ provider, subject }: IdentityKey): string {
  return `providerIdentities/${createHash('sha256').update(`${provider}:${subject}`).digest('hex')}`;
}

export function getIdentityReference(
  { firestore }: BackendContext,
  identity: IdentityKey,
): DocumentReference {
  return firestore.doc(getIdentityPath(identity));
}

function ignoreMissingUser(error: { code?: string }): null {
  if (error.code === 'auth/user-not-found') return null;
  throw error;
}

/** Returns null if the Auth record was deleted, which an ID token outlives by up to an hour. */
export function fetchAuthUser({ auth }: BackendContext, uid: string): Promise<UserRecord | null> {
  return auth.getUser(uid).catch(ignoreMissingUser);
}

/** Does nothing if the Auth record does not exist. */
export async function deleteAuthUser({ auth }: BackendContext, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(ignoreMissingUser);
}

/** Returns null for a Google or Apple identity that never signed in to Firebase. */
export async function findUserId(
  { auth }: BackendContext,
  { provider, subject, userId }: Identity,
): Promise<string | null> {
  if (userId !== null) return userId;
  const user = await auth.getUserByProviderUid(`${provider}.com`, subject).catch(ignoreMissingUser);
  return user?.uid ?? null;
}

/** Returns the identity with which `user` signed in. */
export async function findIdentity(
  context: BackendContext,
  user: UserRecord,
): Promise<Identity | null> {
  for (const { providerId, uid: subject } of user.providerData) {
    const provider = PROVIDERS_BY_FIREBASE_ID[providerId];
    if (provider) {
      return fetchDocument(getIdentityReference(context, { provider, subject }), identitySchema);
    }
  }
  const query = context.firestore.collection('providerIdentities').where('userId', '==', user.uid);
  const [identity] = await fetchDocuments(query.limit(1), identitySchema);
  return identity ?? null;
}
