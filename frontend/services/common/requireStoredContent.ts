import { AppError } from '@onetwo/domain/common/errors';
import type { DocumentReference } from 'firebase/firestore';
import { fetchSnapshot } from './documents';

/** Rejects if a form's `content` was edited after an earlier attempt stored it at `reference`. */
export async function requireStoredContent(
  reference: DocumentReference,
  content: Record<string, string | null>,
): Promise<void> {
  const snapshot = await fetchSnapshot(reference);
  if (Object.entries(content).some(([field, value]) => snapshot.get(field) !== value)) {
    throw new AppError('common.errors.alreadyReceived');
  }
}
