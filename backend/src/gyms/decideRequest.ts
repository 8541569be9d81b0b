import { AppError } from '@onetwo/domain/common/errors';
import type { RequestStatus } from '@onetwo/domain/gyms/requests';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { parseSnapshot } from '../common/documents';

interface Decision<Request> {
  reference: DocumentReference;
  schema: z.ZodType<Request>;
  /** What the decision writes to the request. */
  fields: { status: RequestStatus; [field: string]: unknown };
  /** What else it writes, in the same transaction. */
  applyDecision?: (transaction: Transaction, request: Request) => Promise<void> | void;
  /** Returns whether an earlier decision with the same status had the same content. */
  isRepeat?: (transaction: Transaction, request: Request) => Promise<boolean> | boolean;
}

/**
 * Decides a pending request and returns it. Repeating a decision writes nothing, so a retry can
 * finish by notifying; the opposite decision is refused, and so is one whose content was edited.
 */
export function decideRequest<Request extends { status: RequestStatus }>({
  reference,
  schema,
  fields,
  applyDecision,
  isRepeat = () => true,
}: Decision<Request>): Promise<Request> {
  return reference.firestore.runTransaction(async (transaction) => {
    const request = parseSnapshot(await transaction.get(reference), schema);
    if (!request) throw new AppError('common.errors.notFound');
    if (request.status === fields.status) {
      if (await isRepeat(transaction, request)) return request;
      throw new AppError('common.errors.alreadyReceived');
    }
    if (request.status !== 'pending') throw new AppError('gyms.errors.alreadyDecided');
    await applyDecision?.(transaction, request);
    transaction.update(reference, fields);
    return request;
  });
}
