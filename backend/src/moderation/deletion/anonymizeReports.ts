import type { DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../../common/context';
import { createAccountQueries } from '../accountQueries';
import { ANONYMOUS_TARGET } from '../applyAction';
import { getEvidenceReference } from '../references';
import type { DeletionJob } from './deletionJob';
import { deleteMatches, drainQuery, updateMatches } from './drainQuery';

/** Deletes a report. An open one first moves to an id without its reporter, to still be reviewed. */
async function detachReporter(reference: DocumentReference): Promise<void> {
  await reference.firestore.runTransaction(async (transaction) => {
    const [report, evidence] = await Promise.all([
      transaction.get(reference),
      transaction.get(getEvidenceReference(reference)),
    ]);
    transaction.delete(reference).delete(evidence.ref);
    if (report.get('status') !== 'open') return;

    const anonymousReference = reference.parent.doc();
    transaction.create(anonymousReference, {
      ...report.data(),
      reporterId: null,
      // The id of a conversation contains the reporter's uid.
      parentId: report.get('targetType') === 'message' ? null : report.get('parentId'),
    });
    if (evidence.exists)
      transaction.create(getEvidenceReference(anonymousReference), { ...evidence.data() });
  });
}

/** Removes the member from moderation records. Open reports about the member stay until resolved. */
export async function anonymizeReports(
  { firestore }: BackendContext,
  { id: uid }: DeletionJob,
): Promise<void> {
  await drainQuery(createAccountQueries(firestore, uid).reports, ({ ref }) => detachReporter(ref));
  await deleteMatches(
    firestore
      .collection('reports')
      .where('ownerId', '==', uid)
      .where('status', 'in', ['actioned', 'dismissed']),
  );
  const actions = firestore.collection('moderationActions');
  await updateMatches(actions.where('ownerId', '==', uid), ANONYMOUS_TARGET);
  await updateMatches(actions.where('operatorId', '==', uid), { operatorId: null });
}
