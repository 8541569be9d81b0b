import { filterBlocked, getBlockedUserIds } from './block';

it('hides members in both directions', () => {
  const blocks = [
    { blockerId: 'viewer', blockedId: 'blocked', createdAt: 0 },
    { blockerId: 'blocker', blockedId: 'viewer', createdAt: 0 },
  ];
  expect(getBlockedUserIds(blocks, 'viewer')).toEqual(new Set(['blocked', 'blocker']));
});

it('keeps the items of other members and of deleted accounts', () => {
  expect(filterBlocked(['blocked', 'other', null], new Set(['blocked']), (id) => id)).toEqual([
    'other',
    null,
  ]);
});
