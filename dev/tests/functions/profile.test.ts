import { FOLLOWING_MAX_COUNT } from '@onetwo/domain/profile/follow';
import {
  callAs,
  createMember,
  readCollection,
  readDocument,
  writeAndDeliver,
  writeDocuments,
  writeWithoutDelivery,
} from '../support/functions';
import { createFollowDocument } from '../support/profile';

const FOLLOW_PATH = 'users/kim/following/lee';
const FOLLOW = createFollowDocument('kim', 'lee');

async function readCounts() {
  return [
    (await readDocument('users/kim'))!.followingCount,
    (await readDocument('users/lee'))!.followerCount,
  ];
}

beforeEach(() => Promise.all([createMember('kim'), createMember('lee')]));

it('counts a follow for both members', async () => {
  await writeAndDeliver(FOLLOW_PATH, FOLLOW);
  expect(await readCounts()).toEqual([1, 1]);
});

it('ends with no count and no notification when an unfollow overtakes its follow', async () => {
  const deliverFollow = await writeWithoutDelivery(FOLLOW_PATH, FOLLOW);
  await writeAndDeliver(FOLLOW_PATH, null);
  await deliverFollow();
  expect(await readCounts()).toEqual([0, 0]);
  expect(await readCollection('users/lee/notifications')).toEqual([]);
});

it('counts fifty concurrent followers', async () => {
  await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      writeAndDeliver(
        `users/fan-${index}/following/lee`,
        createFollowDocument(`fan-${index}`, 'lee'),
      ),
    ),
  );
  expect((await readDocument('users/lee'))!.followerCount).toBe(50);
});

it('notifies once of a member who follows twice', async () => {
  for (const data of [FOLLOW, null, FOLLOW]) await writeAndDeliver(FOLLOW_PATH, data);
  expect(await readCollection('users/lee/notifications')).toMatchObject([
    { type: 'follow', actorId: 'kim', path: '/members/kim', read: false },
  ]);
});

it('removes a follow that raced past the cap', async () => {
  const earlierFollows = Array.from({ length: FOLLOWING_MAX_COUNT }, (_, index) => [
    `users/kim/following/boxer-${index}`,
    createFollowDocument('kim', `boxer-${index}`, index),
  ]);
  await writeDocuments(Object.fromEntries(earlierFollows));
  await writeAndDeliver(FOLLOW_PATH, FOLLOW);
  expect(await readCounts()).toEqual([FOLLOWING_MAX_COUNT, 0]);
});

it('does not recreate a deleted followee', async () => {
  await writeAndDeliver('users/kim/following/gone', createFollowDocument('kim', 'gone'));
  expect(await readDocument('users/gone')).toBeUndefined();
  expect(await readCollection('users/gone/notifications')).toEqual([]);
});

it('removes only the follow of the caller', async () => {
  await writeDocuments({
    [FOLLOW_PATH]: FOLLOW,
    'users/kim/following/park': createFollowDocument('kim', 'park'),
  });
  await callAs('lee', 'profile-removeFollower', { followerId: 'kim' });
  expect(await readCollection('users/kim/following')).toMatchObject([{ id: 'park' }]);
});
