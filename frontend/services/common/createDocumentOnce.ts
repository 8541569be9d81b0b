import { AppError, type ErrorReason } from '@onetwo/domain/common/errors';
import {
  serverTimestamp,
  writeBatch,
  type DocumentReference,
  type WriteBatch,
} from 'firebase/firestore';
import * as z from 'zod';
import { isPermissionDenied } from '../../lib/errors';
import { fetchReadableDocument } from './documents';
import { sendRequest } from './request';

interface CreationOptions {
  /** Other writes that must commit with the document, such as its rate limit. */
  batch?: WriteBatch;
  /** The reason of the error that is thrown if the rules refuse the document. */
  refusalReason?: ErrorReason;
}

/**
 * Creates the document with a server `createdAt`. Resolves with false if it already exists and the
 * rules refuse to overwrite it, as in a retry after a lost acknowledgement.
 */
export async function createDocumentOnce(
  reference: DocumentReference,
  fields: object,
  {
    batch = writeBatch(reference.firestore),
    refusalReason = 'common.errors.forbidden',
  }: CreationOptions = {},
): Promise<boolean> {
  batch.set(reference, { ...fields, createdAt: serverTimestamp() });
  try {
    await sendRequest(() => batch.commit());
    return true;
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    const existingDocument = await fetchReadableDocument(reference, z.object({}));
    if (existingDocument === null) throw new AppError(refusalReason);
    return false;
  }
}
