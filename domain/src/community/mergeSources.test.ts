import fc from 'fast-check';
import { fetchMergedPage, flattenPages, type SortedSource, type SortKey } from './mergeSources';

const PAGE_SIZE = 20;

/** Deals the values from `sourceIndexes.length - 1` down to 0 to the sources that it names. */
function createSources(sourceCount: number, sourceIndexes: number[]) {
  const usage = { readCount: 0 };
  const values = sourceIndexes.map((_, index) => index).reverse();
  const sources = Array.from(
    { length: sourceCount },
    (_, sourceIndex): SortedSource<number> =>
      async (cursor, count) => {
        const items = values
          .filter((value) => sourceIndexes[value]! % sourceCount === sourceIndex)
          .filter((value) => cursor === null || value < Number(cursor[1]))
          .slice(0, count);
        // Firestore bills one read for an empty result.
        usage.readCount += Math.max(1, items.length);
        return items.map((value) => ({ sortKey: [Math.floor(value / 3), value], value }));
      },
  );
  return { sources, values, usage };
}

const sourceIndexes = fc.array(fc.oneof(fc.nat(3), fc.nat(47)), { maxLength: 400, size: 'max' });

it('pages through every item once, in order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 48 }), sourceIndexes, async (count, indexes) => {
      const { sources, values } = createSources(count, indexes);
      const items = [];
      let cursor: SortKey | null = null;
      do {
        const page: { items: number[]; nextCursor: SortKey | null } = await fetchMergedPage(
          sources,
          cursor,
          PAGE_SIZE,
        );
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor !== null);
      expect(items).toEqual(values);
    }),
    { seed: 1 },
  );
});

// 20 follows make 4 sources and 300 make 48. The budgets leave room for 20 profile reads.
it.each([
  [1, 20],
  [4, 60],
  [48, 230],
])('reads a page of %i sources with at most %i reads', async (sourceCount, readBudget) => {
  await fc.assert(
    fc.asyncProperty(sourceIndexes, async (indexes) => {
      const { sources, usage } = createSources(sourceCount, indexes);
      await fetchMergedPage(sources, null, PAGE_SIZE);
      expect(usage.readCount).toBeLessThanOrEqual(readBudget);
    }),
    { seed: 1 },
  );
});

it('advances past a malformed document', async () => {
  const source = async () => [{ sortKey: [1, 'malformed'], value: null }];
  expect(await fetchMergedPage([source], null, 1)).toEqual({
    items: [],
    nextCursor: [1, 'malformed'],
  });
});

it('keeps an item that is on two pages at its first index', () => {
  const pages = [{ items: [{ id: 'a' }, { id: 'b' }] }, { items: [{ id: 'a' }, { id: 'c' }] }];
  expect(flattenPages(pages).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});
