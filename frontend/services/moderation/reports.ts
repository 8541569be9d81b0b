import { AppError } from '@onetwo/domain/common/errors';
import {
  getReportId,
  reportSchema,
  type Report,
  type ReportForm,
  type ReportTarget,
} from '@onetwo/domain/moderation/report';
import { doc, serverTimestamp } from 'firebase/firestore';
import { isPermissionDenied } from '../../lib/errors';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocument } from '../common/documents';
import { createRateLimitedBatch } from '../common/rateLimitedBatch';
import { sendRequest } from '../common/request';

/** Returns the status of the member's report on `target`, or `none` if they can file one. */
export async function fetchOwnReportStatus(
  { firestore }: FirebaseClients,
  uid: string,
  target: ReportTarget,
): Promise<Report['status'] | 'none'> {
  const reference = doc(firestore, 'reports', getReportId(uid, target));
  const report = await fetchDocument(reference, reportSchema);
  const canReportAgain = report?.targetType === 'user' && report.status !== 'open';
  return report === null || canReportAgain ? 'none' : report.status;
}

export async function submitReport(
  clients: FirebaseClients,
  uid: string,
  target: ReportTarget,
  form: ReportForm,
): Promise<void> {
  const { firestore } = clients;
  const batch = createRateLimitedBatch(firestore, uid, 'report').set(
    doc(firestore, 'reports', getReportId(uid, target)),
    {
      ...target,
      ...form,
      reporterId: uid,
      status: 'open',
      overdue: false,
      createdAt: serverTimestamp(),
      resolvedAt: null,
    },
  );
  try {
    await sendRequest(() => batch.commit());
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    // The rules also refuse a retry whose first attempt was stored.
    if ((await fetchOwnReportStatus(clients, uid, target)) === 'none') {
      throw new AppError('moderation.errors.targetChanged');
    }
  }
}
