import { createComment, createPost } from '../../seed/moderationDocuments';
import { callAs, readDocument, writeDocuments } from '../support/functions';
import { createGymCast } from '../support/gymsFunctions';
import { createFollowDocument } from '../support/profile';

// The other callables that write are repeated in their area's tests.

const gymId = 'gym';
const NOTICE = { title: 'Closed', body: 'On Monday', isPinned: false };

beforeEach(() =>
  Promise.all([
    createGymCast(),
    writeDocuments({
      'posts/post': createPost('boxer'),
      'posts/post/comments/comment': createComment('post', 'boxer'),
      'users/coach/following/boxer': createFollowDocument('coach', 'boxer'),
      'users/boxer/devices/device': { token: 'token', platform: 'ios' },
      'gyms/gym/notices/notice': NOTICE,
      'gyms/gym/classSlots/slot': { title: 'Basics' },
    }),
  ]),
);

it.each<[name: string, uid: string, input: object, changedPath: string]>([
  ['account-changeNickname', 'boxer', { nickname: '새벽잽' }, 'nicknames/새벽잽'],
  ['community-deletePost', 'boxer', { postId: 'post' }, 'posts/post'],
  [
    'community-deleteComment',
    'boxer',
    { postId: 'post', commentId: 'comment' },
    'posts/post/comments/comment',
  ],
  ['profile-removeFollower', 'boxer', { followerId: 'coach' }, 'users/coach/following/boxer'],
  [
    'notifications-unregisterDevice',
    'boxer',
    { userId: 'boxer', deviceId: 'device' },
    'users/boxer/devices/device',
  ],
  ['gyms-leaveGym', 'boxer', { gymId }, 'users/boxer'],
  [
    'gyms-decideMemberships',
    'coach',
    { gymId, userIds: ['applicant'], status: 'verified' },
    'gyms/gym/memberships/applicant',
  ],
  ['gyms-saveNotice', 'coach', { gymId, noticeId: 'new', content: NOTICE }, 'gyms/gym/notices/new'],
  ['gyms-deleteNotice', 'coach', { gymId, noticeId: 'notice' }, 'gyms/gym/notices/notice'],
  ['gyms-deleteClassSlot', 'coach', { gymId, slotId: 'slot' }, 'gyms/gym/classSlots/slot'],
  ['gyms-revokeCoach', 'operator', { gymId, userId: 'coach' }, 'gyms/gym'],
])('accepts %s again after a timeout, and changes nothing', async (name, uid, input, path) => {
  const initialDocument = await readDocument(path);
  await callAs(uid, name, input);
  const changedDocument = await readDocument(path);
  expect(changedDocument).not.toEqual(initialDocument);

  await callAs(uid, name, input);
  expect(await readDocument(path)).toEqual(changedDocument);
});
