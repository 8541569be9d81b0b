import { mergeAlbumItems, type AlbumItem } from './albumItem';

function createList(instants: number[], hasMore: boolean) {
  const items = instants.map((createdAt): AlbumItem => ({
    id: `item-${createdAt}`,
    kind: 'video',
    youtubeId: 'M7lc1UVf-VE',
    createdAt,
  }));
  return { items, hasMore };
}

it('interleaves complete lists, newest first', () => {
  const items = mergeAlbumItems([createList([9, 5], false), createList([7, 1], false)]);
  expect(items.map(({ createdAt }) => createdAt)).toEqual([9, 7, 5, 1]);
});

it('withholds items that an unloaded page may precede', () => {
  const items = mergeAlbumItems([createList([9, 5], true), createList([7, 1], false)]);
  expect(items.map(({ createdAt }) => createdAt)).toEqual([9, 7, 5]);
});
