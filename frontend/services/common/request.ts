import { AppError } from '@onetwo/domain/common/errors';
import { onlineManager } from '@tanstack/react-query';
import pTimeout from 'p-timeout';

const REQUEST_TIMEOUT_MS = 15_000;

export function requireConnection(): void {
  if (!onlineManager.isOnline()) throw new AppError('common.errors.network');
}

/**
 * Runs a network request, refusing it while offline and rejecting it if it hangs. Firestore can
 * still commit a write after the timeout, so a retry must reuse the document's id.
 */
export async function sendRequest<T>(
  request: () => Promise<T>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<T> {
  requireConnection();
  return pTimeout(request(), {
    milliseconds: timeoutMs,
    message: new AppError('common.errors.timeout'),
  });
}
