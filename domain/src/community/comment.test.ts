import { groupComments, type Comment } from './comment';

function listRows(...comments: [id: string, parentId: string | null][]) {
  const items = groupComments(comments.map(([id, parentId]) => ({ id, parentId }) as Comment));
  return items.map(({ kind, id }) => `${kind} ${id}`);
}

it('puts a reply under its parent', () => {
  expect(listRows(['a', null], ['b', null], ['a1', 'a'])).toEqual([
    'comment a',
    'comment a1',
    'comment b',
  ]);
});

it('marks the missing parent of a reply', () => {
  expect(listRows(['a1', 'a'])).toEqual(['missingParent a', 'comment a1']);
});

it('shows a parent that two pages hold once', () => {
  expect(listRows(['a', null], ['a1', 'a'], ['a', null], ['a2', 'a'])).toHaveLength(3);
});
