/** The values that a query is ordered by, ending with the document id. */
export type SortKey = (number | string)[];

export interface SortedItem<T> {
  sortKey: SortKey;
  /** Null for a malformed document, which still advances the cursor. */
  value: T | null;
}

/** Fetches up to `count` items that follow `cursor`, in descending order of their sort keys. */
export type SortedSource<T> = (cursor: SortKey | null, count: number) => Promise<SortedItem<T>[]>;

export interface Page<T> {
  items: T[];
  /** Null on the last page. */
  nextCursor: SortKey | null;
}

/** With 1, a source would be fetched again as soon as its first item is taken. */
const MIN_FETCH_COUNT = 2;

interface SourceBuffer<T> {
  source: SortedSource<T>;
  items: SortedItem<T>[];
  isExhausted: boolean;
}

async function fetchBuffer<T>(
  source: SortedSource<T>,
  cursor: SortKey | null,
  count: number,
): Promise<SourceBuffer<T>> {
  const items = await source(cursor, count);
  return { source, items, isExhausted: items.length < count };
}

function isGreater(first: SortKey, second: SortKey): boolean {
  const index = first.findIndex((value, valueIndex) => value !== second[valueIndex]);
  return (first[index] ?? 0) > (second[index] ?? 0);
}

function findLeadingBuffer<T>(buffers: SourceBuffer<T>[]): SourceBuffer<T> | undefined {
  return buffers.reduce<SourceBuffer<T> | undefined>((leader, buffer) => {
    const [item, leadingItem] = [buffer.items[0], leader?.items[0]];
    return item && (!leadingItem || isGreater(item.sortKey, leadingItem.sortKey)) ? buffer : leader;
  }, undefined);
}

/**
 * Returns the `pageSize` greatest items after `cursor` across all `sources`. Each source is first
 * asked for a little more than its share, and asked again only if the page uses all of that.
 */
export async function fetchMergedPage<T>(
  sources: SortedSource<T>[],
  cursor: SortKey | null,
  pageSize: number,
): Promise<Page<T>> {
  const share = Math.ceil((1.5 * pageSize) / sources.length);
  const fetchCount = Math.min(pageSize, Math.max(MIN_FETCH_COUNT, share));
  const buffers = await Promise.all(
    sources.map((source) => fetchBuffer(source, cursor, fetchCount)),
  );

  const items: T[] = [];
  let nextCursor = cursor;
  for (let remainingCount = pageSize - 1; remainingCount >= 0; remainingCount -= 1) {
    const buffer = findLeadingBuffer(buffers);
    const item = buffer?.items.shift();
    if (!buffer || !item) return { items, nextCursor: null };
    if (item.value !== null) items.push(item.value);
    nextCursor = item.sortKey;
    if (buffer.items.length === 0 && !buffer.isExhausted && remainingCount > 0) {
      Object.assign(buffer, await fetchBuffer(buffer.source, nextCursor, remainingCount));
    }
  }
  return { items, nextCursor };
}

/** Joins pages. An item whose score changed between two requests can be on both. */
export function flattenPages<T extends { id: string }>(pages: readonly { items: T[] }[]): T[] {
  return [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()];
}
