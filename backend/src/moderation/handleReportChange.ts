import { reportSchema } from '@onetwo/domain/moderation/report';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import type { DocumentChange } from '../common/triggers';
import { autoHidePost } from './autoHidePost';
import { copyEvidence } from './copyEvidence';

/** Handles a report that has just become open. */
export async function handleReportChange(
  context: BackendContext,
  { before, after }: DocumentChange<unknown>,
): Promise<void> {
  const report = parseSnapshot(after, reportSchema);
  if (report?.status !== 'open' || before.get('status') === 'open') return;
  await copyEvidence(context, report, after.get('createdAt'));
  if (report.targetType === 'post') await autoHidePost(context, report);
}
