import { AppError, type ErrorReason } from '@onetwo/domain/common/errors';
import type { DocumentReference } from 'firebase/firestore';
import type * as z from 'zod';
import { isPermissionDenied } from '../../lib/errors';
import { fetchDocument } from '../common/documents';
import { sendRequest } from '../common/request';

/** Resolves with null if the rules deny the read, as they do for a hidden or missing document. */
export function fetchReadableDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return fetchDocument(reference, schema).catch((error: unknown) => {
    if (isPermissionDenied(error)) return null;
    throw error;
  });
}

interface Creation<T> {
  write: () => Promise<void>;
  reference: DocumentReference;
  schema: z.ZodType<T>;
  refusalReason: ErrorReason;
}

/**
 * Runs a write that creates `reference`. If an earlier attempt arrived without acknowledgement,
 * the rules refuse this one, and the promise resolves with the stored document instead of null.
 */
export async function createOrFetchExisting<T>(creation: Creation<T>): Promise<T | null> {
  try {
    await sendRequest(creation.write);
    return null;
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    const existingDocument = await fetchReadableDocument(creation.reference, creation.schema);
    if (existingDocument === null) throw new AppError(creation.refusalReason);
    return existingDocument;
  }
}
