import { getPostPath } from '@onetwo/domain/community/comment';
import { postSchema } from '@onetwo/domain/community/post';
import {
  AUTO_HIDE_REPORTER_COUNT,
  countReporters,
  reportSchema,
  type Report,
} from '@onetwo/domain/moderation/report';
import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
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

/**
 * Hides the post unless it changed after `postSnapshot`. Returns false if an operator has resolved
 * `report`. The post is not read in the transaction: concurrent reports would deadlock on it.
 */
async function tryHidingPost(
  { firestore }: BackendContext,
  postSnapshot: DocumentSnapshot,
  report: Report,
): Promise<boolean> {
  try {
    return await firestore.runTransaction(async (transaction) => {
      const reportSnapshot = await transaction.get(firestore.doc(`reports/${report.id}`));
      if (reportSnapshot.get('status') !== 'open') return false;
      const precondition = { lastUpdateTime: postSnapshot.updateTime };
      transaction.update(postSnapshot.ref, { status: 'auto_hidden' }, precondition);
      return true;
    });
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.FAILED_PRECONDITION) return true;
    throw error;
  }
}

/** Hides a post that enough distinct members have open reports on, and tells those concerned. */
export async function autoHidePost(context: BackendContext, report: Report): Promise<void> {
  const snapshot = await context.firestore.doc(`posts/${report.targetId}`).get();
  const post = parseSnapshot(snapshot, postSchema);
  if (post?.status !== 'visible' && post?.status !== 'auto_hidden') return;
  const reports = await fetchDocuments(queryOpenReports(context.firestore, report), reportSchema);
  if (countReporters(reports) < AUTO_HIDE_REPORTER_COUNT) return;

  if (post.status === 'visible') {
    // The next call sees the post hidden, or decides again on what has changed meanwhile.
    if (await tryHidingPost(context, snapshot, report)) await autoHidePost(context, report);
    return;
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
