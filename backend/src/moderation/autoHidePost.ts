import { getPostPath } from '@onetwo/domain/community/comment';
import { postSchema } from '@onetwo/domain/community/post';
import {
  AUTO_HIDE_REPORTER_COUNT,
  countReporters,
  reportSchema,
  type Report,
  type Target,
} from '@onetwo/domain/moderation/report';
import type { BackendContext } from '../common/context';
import { fetchDocuments, parseSnapshot } from '../common/documents';
import { createNotification } from '../notifications/createNotification';
import { notifyOperators } from './notifyOperators';
import { queryOpenReports } from './references';

function getOldestReport(reports: Report[]): Report {
  return reports.reduce((oldest, report) =>
    report.createdAt < oldest.createdAt ? report : oldest,
  );
}

/** Hides a post that enough distinct members have open reports on, and tells those concerned. */
export async function autoHidePost(context: BackendContext, target: Target): Promise<void> {
  const snapshot = await context.firestore.doc(`posts/${target.targetId}`).get();
  const post = parseSnapshot(snapshot, postSchema);
  if (post?.status !== 'visible' && post?.status !== 'auto_hidden') return;
  const reports = await fetchDocuments(queryOpenReports(context.firestore, target), reportSchema);
  if (countReporters(reports) < AUTO_HIDE_REPORTER_COUNT) return;

  if (post.status === 'visible') {
    // The reports are read again in the transaction, so that an operator's decision always wins.
    const isHidden = await context.firestore.runTransaction(async (transaction) => {
      const current = await transaction.get(snapshot.ref);
      if (current.get('status') !== 'visible') return current.get('status') === 'auto_hidden';
      const openReports = await transaction.get(
        queryOpenReports(context.firestore, target).limit(1),
      );
      if (!openReports.empty) transaction.update(snapshot.ref, { status: 'auto_hidden' });
      return !openReports.empty;
    });
    if (!isHidden) return;
  }

  // Every trigger of one round of reports derives the same cause, so each recipient hears once.
  const cause = `autoHide:${post.id}:${getOldestReport(reports).createdAt}`;
  if (post.authorId !== null) {
    await createNotification(context, {
      recipientId: post.authorId,
      cause,
      type: 'contentHidden',
      actorId: null,
      path: getPostPath(post.id),
      subject: post.title,
    });
  }
  await notifyOperators(context, {
    type: 'autoHideAlert',
    cause: `operator:${cause}`,
    subject: post.title,
  });
}
