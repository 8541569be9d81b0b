import { groupReports, reportSchema, REVIEW_DEADLINE_MS } from '@onetwo/domain/moderation/report';
import { Timestamp } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { fetchDocuments } from '../common/documents';
import { notifyOperators } from './notifyOperators';

/** Flags open reports past the review deadline, with one alert for each target. */
export async function flagOverdueReports(context: BackendContext, now: number): Promise<void> {
  const reportCollection = context.firestore.collection('reports');
  const overdueReports = await fetchDocuments(
    reportCollection
      .where('status', '==', 'open')
      .where('createdAt', '<', Timestamp.fromMillis(now - REVIEW_DEADLINE_MS)),
    reportSchema,
  );
  for (const { key, createdAt, reports } of groupReports(overdueReports)) {
    const unflaggedReports = reports.filter(({ overdue }) => !overdue);
    if (unflaggedReports.length === 0) continue;
    // The alert comes before the flag, so that a run that fails in between loses no alert.
    await notifyOperators(context, {
      type: 'reportOverdue',
      cause: `overdue:${key}:${createdAt}`,
      subject: '',
    });
    await Promise.all(
      unflaggedReports.map(({ id }) => reportCollection.doc(id).update({ overdue: true })),
    );
  }
}
