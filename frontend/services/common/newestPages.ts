import {
  documentId,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type * as z from 'zod';
import { fetchSnapshots, parseSnapshots, type Subscribe } from './documents';

export const PAGE_SIZE = 30;

/** The last document of a page. The id separates documents that were created at one instant. */
export interface PageCursor {
  createdAt: number;
  id: string;
}

export interface NewestPage<T> {
  items: T[];
  nextCursor: PageCursor | null;
}

/**
 * Fetches the page after `cursor`, by `createdAt` descending. A collection group's cursor needs the
 * document's path as its id: pass `getCursorId`.
 */
export async function fetchNewestPage<T>(
  baseQuery: Query,
  schema: z.ZodType<T>,
  cursor: PageCursor | null,
  getCursorId = (snapshot: DocumentSnapshot): string => snapshot.id,
): Promise<NewestPage<T>> {
  const snapshots = await fetchSnapshots(
    query(
      baseQuery,
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(cursor ? [startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id)] : []),
      limit(PAGE_SIZE),
    ),
  );
  const last = snapshots.at(PAGE_SIZE - 1);
  const createdAt: unknown = last?.get('createdAt');
  return {
    items: parseSnapshots(snapshots, schema),
    nextCursor:
      last && createdAt instanceof Timestamp
        ? { createdAt: createdAt.toMillis(), id: getCursorId(last) }
        : null,
  };
}

export interface LivePage<T> {
  items: T[];
  hasMore: boolean;
  /** The documents with a write from this device that the server has not confirmed. */
  pendingIds: string[];
}

/** Watches the first `itemCount` documents of `orderedQuery`. */
export function watchPage<T>(
  orderedQuery: Query,
  schema: z.ZodType<T>,
  itemCount: number,
): Subscribe<LivePage<T>> {
  return (onData, onError) =>
    onSnapshot(
      query(orderedQuery, limit(itemCount)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (metadata.fromCache) return;
        onData({
          items: parseSnapshots(docs, schema),
          hasMore: docs.length === itemCount,
          pendingIds: docs.filter((doc) => doc.metadata.hasPendingWrites).map(({ id }) => id),
        });
      },
      onError,
    );
}
