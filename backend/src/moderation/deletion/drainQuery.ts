import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/**
 * Handles documents until `query` matches none. `handleDocument` must make its document stop
 * matching, as its last write: what still matches is then exactly what is left to do.
 */
export async function drainQuery(
  query: Query,
  handleDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    await Promise.all(docs.map(handleDocument));
  }
}

export function deleteMatches(query: Query): Promise<void> {
  return drainQuery(query, ({ ref }) => ref.delete());
}

export function updateMatches(query: Query, fields: Record<string, unknown>): Promise<void> {
  return drainQuery(query, ({ ref }) => ref.update(fields));
}
