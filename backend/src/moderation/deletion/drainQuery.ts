import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

async function drainPages(
  query: Query,
  handlePage: (page: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(PAGE_SIZE).get();
    if (docs.length === 0) return;
    await handlePage(docs);
  }
}

/**
 * Handles documents until `query` matches none. `handleDocument` must make its document stop
 * matching, as its last write: what still matches is then exactly what is left to do.
 */
export function drainQuery(
  query: Query,
  handleDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  return drainPages(query, (page) => Promise.all(page.map(handleDocument)));
}

export function deleteMatches(query: Query): Promise<void> {
  return drainPages(query, (page) => {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    return batch.commit();
  });
}

export function updateMatches(query: Query, fields: Record<string, unknown>): Promise<void> {
  return drainQuery(query, ({ ref }) => ref.update(fields));
}
