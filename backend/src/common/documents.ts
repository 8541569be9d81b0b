import { parseDocument } from '@onetwo/domain/common/document';
import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import type * as z from 'zod';

/** Returns null if the document is missing or malformed. */
export function parseSnapshot<T>(
  snapshot: DocumentSnapshot | undefined,
  schema: z.ZodType<T>,
): T | null {
  return snapshot ? parseDocument(schema, snapshot.id, snapshot.data()) : null;
}

export async function fetchDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return parseSnapshot(await reference.get(), schema);
}

/** Skips malformed documents. */
export async function fetchDocuments<T>(query: Query, schema: z.ZodType<T>): Promise<T[]> {
  const { docs } = await query.get();
  return docs.flatMap((snapshot) => parseSnapshot(snapshot, schema) ?? []);
}

export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
