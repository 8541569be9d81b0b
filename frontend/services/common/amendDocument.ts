import { AppError } from '@onetwo/domain/common/errors';
import { updateDoc, type DocumentReference } from 'firebase/firestore';
import { isPermissionDenied } from '../../lib/errors';
import { fetchSnapshot } from './documents';
import { sendRequest } from './request';

/**
 * Gives a form's latest `content` to the document that an earlier attempt created. Rejects with
 * `alreadyReceived` if the content differs and the rules refuse it, as after an operator's decision.
 */
export async function amendDocument(
  reference: DocumentReference,
  content: Record<string, string | null>,
): Promise<void> {
  const snapshot = await fetchSnapshot(reference);
  if (Object.entries(content).every(([field, value]) => snapshot.get(field) === value)) return;
  try {
    await sendRequest(() => updateDoc(reference, content));
  } catch (error) {
    throw isPermissionDenied(error) ? new AppError('common.errors.alreadyReceived') : error;
  }
}
