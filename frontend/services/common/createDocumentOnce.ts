import { runTransaction, serverTimestamp, type DocumentReference } from 'firebase/firestore';
import { sendRequest } from './request';

/**
 * Creates the document with a server `createdAt`, unless it exists. After a lost acknowledgement a
 * plain retry would be an update, which the rules refuse.
 */
export function createDocumentOnce(reference: DocumentReference, fields: object): Promise<void> {
  return sendRequest(() =>
    runTransaction(reference.firestore, async (transaction) => {
      if ((await transaction.get(reference)).exists()) return;
      transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
    }),
  );
}
