import { AppError } from '@onetwo/domain/common/errors';
import {
  getReportId,
  reportSchema,
  type Report,
  type ReportForm,
  type ReportTarget,
} from '@onetwo/domain/moderation/report';
import { doc } from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { createDocumentOnce } from '../common/createDocumentOnce';
import { fetchDocument } from '../common/documents';
import { createRateLimitedBatch } from '../common/rateLimitedBatch';
import { requireStoredContent } from '../common/requireStoredContent';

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
  const refusalReason = 'moderation.errors.targetChanged';
  const reference = doc(firestore, 'reports', getReportId(uid, target));
  const isCreated = await createDocumentOnce(
    reference,
    { ...target, ...form, reporterId: uid, status: 'open', overdue: false, resolvedAt: null },
    { batch: createRateLimitedBatch(firestore, uid, 'report'), refusalReason },
  );
  if (isCreated) return;
  // The existing document may be a resolved report on a member, which this one failed to replace.
  if ((await fetchOwnReportStatus(clients, uid, target)) === 'none') {
    throw new AppError(refusalReason);
  }
  await requireStoredContent(reference, form);
}
