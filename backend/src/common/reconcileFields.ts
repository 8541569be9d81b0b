import { isDeepStrictEqual } from 'node:util';
import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';

/**
 * Sets derived fields, such as counts, to what `calculateFields` returns, and repeats until the
 * stored values equal a new calculation. Triggers run concurrently, twice and out of order, so a
 * stale write can land last; its own next iteration corrects it. A transaction would instead
 * fail under contention. Does nothing if the document does not exist.
 */
export async function reconcileFields(
  reference: DocumentReference,
  calculateFields: () => Promise<Record<string, unknown>>,
): Promise<void> {
  for (;;) {
    const [snapshot, fields] = await Promise.all([reference.get(), calculateFields()]);
    const isCurrent = Object.entries(fields).every(([fieldPath, value]) =>
      isDeepStrictEqual(snapshot.get(fieldPath), value),
    );
    if (!snapshot.exists || isCurrent) return;
    await reference.update(fields).catch((error: { code?: GrpcStatus }) => {
      if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    });
  }
}
