import { HOUR_MS, MINUTE_MS } from '@onetwo/domain/common/durations';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { deleteAuthUser } from '../../account/identities';
import type { BackendContext } from '../../common/context';
import { fetchDocument } from '../../common/documents';
import type { DocumentChange } from '../../common/triggers';
import { removeUserFromGyms } from '../../gyms/removeUserFromGyms';
import { deleteUnreferencedMedia } from '../../media/deleteUnreferencedMedia';
import { createAccountQueries } from '../accountQueries';
import { deletionJobSchema, type DeletionJob } from './deletionJob';
import { deleteMatches, drainQuery, updateMatches } from './drainQuery';
import { anonymizeContent } from './anonymizeContent';
import { anonymizeReports } from './anonymizeReports';

/** A younger job is left to its trigger. */
const STALLED_JOB_AGE_MS = 10 * MINUTE_MS;
/** A provider that keeps refusing must not keep the job, and the uid in it, for ever. */
const REVOCATION_TIMEOUT_MS = 24 * HOUR_MS;

type DeletionStep = (context: BackendContext, job: DeletionJob) => Promise<void>;

const deleteConversations: DeletionStep = async ({ firestore }, job) => {
  for (const conversationId of job.conversationIds) {
    await firestore.recursiveDelete(firestore.doc(`conversations/${conversationId}`));
  }
  // A conversation that began moments before the deletion had no summary yet.
  const sentMessages = firestore.collectionGroup('messages').where('senderId', '==', job.id);
  await drainQuery(sentMessages, ({ ref }) => firestore.recursiveDelete(ref.parent.parent ?? ref));
};

const deleteOwnDocuments: DeletionStep = async ({ firestore }, { id: uid }) => {
  const { receivedFeedback, trainingEntries, pollVotes, contactRequests } = createAccountQueries(
    firestore,
    uid,
  );
  await deleteMatches(receivedFeedback);
  await deleteMatches(trainingEntries);
  await deleteMatches(pollVotes);
  await deleteMatches(contactRequests);
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
};

const removeReferences: DeletionStep = async ({ firestore }, { id: uid }) => {
  await deleteMatches(firestore.collectionGroup('following').where('followeeId', '==', uid));
  await deleteMatches(firestore.collectionGroup('blocks').where('blockedId', '==', uid));
  await deleteMatches(firestore.collectionGroup('notifications').where('actorId', '==', uid));
  for (const content of [firestore.collection('posts'), firestore.collectionGroup('comments')]) {
    await updateMatches(content.where('mentions', 'array-contains', uid), {
      mentions: FieldValue.arrayRemove(uid),
    });
  }
  for (const field of ['redUserId', 'blueUserId']) {
    await updateMatches(firestore.collectionGroup('bouts').where(field, '==', uid), {
      [field]: null,
    });
  }
};

/** Spares the photos that the copy of an open report holds. They go when it is resolved. */
const deleteMedia: DeletionStep = async (context, { id: uid }) => {
  const objects = await context.mediaBucket.listObjects(`${uid}/`);
  await deleteUnreferencedMedia(
    context,
    objects.map(({ key }) => key),
  );
};

const revokeIdentities: DeletionStep = async ({ providerClient }, { identities, createdAt }) => {
  for (const identity of identities) {
    await providerClient.revokeIdentity(identity).catch((error) => {
      if (Date.now() - createdAt < REVOCATION_TIMEOUT_MS) throw error;
      logger.error(`Revocation at provider ${identity.provider} was abandoned`, error);
    });
  }
};

/** Each step can be repeated. Other services come last, so that their outage delays no other step. */
const DELETION_STEPS: DeletionStep[] = [
  (context, job) => deleteAuthUser(context, job.id),
  anonymizeContent,
  anonymizeReports,
  deleteConversations,
  (context, job) => removeUserFromGyms(context, job.id),
  deleteOwnDocuments,
  removeReferences,
  deleteMedia,
  revokeIdentities,
];

async function runDeletion(
  context: BackendContext,
  jobReference: DocumentReference,
): Promise<void> {
  const job = await fetchDocument(jobReference, deletionJobSchema);
  if (job === null) return;
  for (const runStep of DELETION_STEPS) await runStep(context, job);
  await jobReference.delete();
}

export async function handleDeletionJobChange(
  context: BackendContext,
  { after }: DocumentChange<unknown>,
): Promise<void> {
  if (after.exists) await runDeletion(context, after.ref);
}

/** Finishes the deletions whose trigger was lost or ran out of retries. */
export async function resumeDeletions(context: BackendContext, now: number): Promise<void> {
  const { docs } = await context.firestore
    .collection('accountDeletions')
    .where('createdAt', '<', Timestamp.fromMillis(now - STALLED_JOB_AGE_MS))
    .select()
    .get();
  for (const { ref } of docs) {
    await runDeletion(context, ref).catch((error) =>
      logger.error('Account deletion failed', error),
    );
  }
}
