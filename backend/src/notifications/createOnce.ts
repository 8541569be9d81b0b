import { createHash } from 'node:crypto';
import { GrpcStatus, type CollectionReference } from 'firebase-admin/firestore';

/**
 * Creates the one document of `collection` that stands for `cause`. Returns false if it exists.
 * The id is a hash, so that a uid inside `cause` does not outlive that account.
 */
export async function createOnce(
  collection: CollectionReference,
  cause: string,
  data: object,
): Promise<boolean> {
  const documentId = createHash('sha256').update(cause).digest('hex').slice(0, 32);
  try {
    await collection.doc(documentId).create(data);
    return true;
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
