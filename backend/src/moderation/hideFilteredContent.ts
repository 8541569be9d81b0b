import { findContentViolation } from '@onetwo/domain/moderation/contentFilter';
import {
  FILTER_REPORTER_ID,
  getReportId,
  type ReportTarget,
} from '@onetwo/domain/moderation/report';
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

/**
 * Hides a post or comment and reports it to the operators, if the content filter refuses any of
 * `texts`. The rules cannot run the filter, so a modified or outdated app can write such text.
 * Returns whether the filter refused one.
 */
export async function hideFilteredContent(
  reference: DocumentReference,
  target: ReportTarget,
  texts: string[],
): Promise<boolean> {
  const violation = texts.map(findContentViolation).find((reason) => reason !== null);
  if (!violation) return false;

  const { firestore } = reference;
  const reportReference = firestore.doc(`reports/${getReportId(FILTER_REPORTER_ID, target)}`);
  await firestore.runTransaction(async (transaction) => {
    const [content, report] = await transaction.getAll(reference, reportReference);
    // An existing report may have been dismissed, and a later revision has its own event.
    const isSameRevision = (content?.get('revision') ?? 0) === target.revision;
    if (report?.exists || !isSameRevision || content?.get('status') !== 'visible') return;
    transaction.update(reference, { status: 'auto_hidden' });
    transaction.create(reportReference, {
      ...target,
      reporterId: FILTER_REPORTER_ID,
      reason: violation === 'moderation.errors.abusiveLanguage' ? 'abuse' : 'spam',
      note: '',
      status: 'open',
      overdue: false,
      createdAt: FieldValue.serverTimestamp(),
      resolvedAt: null,
    });
  });
  return true;
}
