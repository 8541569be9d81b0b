import { subDays } from 'date-fns/subDays';
import type { BackendContext } from '../common/context';
import { deleteUnreferencedMedia } from './deleteUnreferencedMedia';

/** A draft on a phone remembers its uploads, so an upload can be used days after it was made. */
const GRACE_PERIOD_DAYS = 30;

/**
 * Only uploads that recently left the grace period are checked, which bounds the reads and lets a
 * run cover for failed ones. An older upload was in use then, and is deleted with its document.
 */
const WINDOW_DAYS = 7;

export async function sweepUnusedUploads(context: BackendContext, now: number): Promise<void> {
  const windowEnd = subDays(now, GRACE_PERIOD_DAYS).getTime();
  const windowStart = subDays(windowEnd, WINDOW_DAYS).getTime();
  const keys = (await context.mediaBucket.listObjects(''))
    .filter(({ uploadedAt }) => uploadedAt >= windowStart && uploadedAt < windowEnd)
    .map(({ key }) => key);
  await deleteUnreferencedMedia(context, keys);
}
