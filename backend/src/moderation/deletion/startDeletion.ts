import type { DeletionRequest } from '@onetwo/domain/moderation/accountDeletion';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../../common/context';
import { parseSnapshot } from '../../common/documents';
import { createAccountQueries } from '../accountQueries';
import { providerIdentitySchema } from './deletionJob';

/**
 * Deletes the profile, which ends the member's rights, frees the nickname and the sign-in, and
 * writes the job that `runDeletion` completes. One transaction, so it happens fully or not at all.
 */
export async function startDeletion(
  { firestore }: Pick<BackendContext, 'firestore'>,
  request: DeletionRequest,
  uid: string,
): Promise<void> {
  const jobReference = firestore.doc(`accountDeletions/${uid}`);
  const profileReference = firestore.doc(`users/${uid}`);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(jobReference)).exists) return;
    const [profile, nicknames, identities, conversations] = await Promise.all([
      transaction.get(profileReference),
      transaction.get(firestore.collection('nicknames').where('userId', '==', uid)),
      transaction.get(firestore.collection('providerIdentities').where('userId', '==', uid)),
      transaction.get(createAccountQueries(firestore, uid).conversations.select()),
    ]);
    transaction.create(jobReference, {
      ...request,
      nickname: profile.get('nickname') ?? null,
      identities: identities.docs.flatMap(
        (identity) => parseSnapshot(identity, providerIdentitySchema) ?? [],
      ),
      conversationIds: conversations.docs.map(({ id }) => id),
      createdAt: FieldValue.serverTimestamp(),
    });
    for (const { ref } of [profile, ...nicknames.docs, ...identities.docs]) transaction.delete(ref);
  });
}
