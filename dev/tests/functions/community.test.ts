import { SCORE_PAGE_SIZE } from '@onetwo/backend/community/refreshScores';
import { createCommentDocument, createDocuments, createPostDocument } from '../support/community';
import {
  callAs,
  createMember,
  firestore,
  getRefusalReason,
  listNotificationTypes,
  readCollection,
  readDocument,
  runSchedule,
  writeAndDeliver,
  writeDocuments,
  writeWithoutDelivery,
} from '../support/functions';

const HOUR_MS = 3_600_000;
const COMMENT_PATH = 'posts/post/comments/comment';
const POST_LIKE = { postId: 'post', commentId: null };

function writeComment(overrides: object = {}, path = COMMENT_PATH) {
  return writeAndDeliver(path, createCommentDocument(overrides));
}

function runConcurrently(count: number, run: (index: number) => Promise<unknown>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

async function writeAndDeliverOnce(path: string, data: object) {
  const deliverEvent = await writeWithoutDelivery(path, data);
  await deliverEvent();
}

beforeEach(async () => {
  const poll = { options: ['a', 'b'], endsAt: new Date() };
  await Promise.all([
    createMember('owner'),
    createMember('other'),
    createMember('cheolsu', { nickname: '철수' }),
    writeDocuments({ 'posts/post': createPostDocument({ poll }) }),
  ]);
});

describe('counts', () => {
  it('ends 200 simultaneous likes at 200', async () => {
    await runConcurrently(200, (index) =>
      writeAndDeliverOnce(`users/fan${index}/likes/post`, POST_LIKE),
    );
    expect(await readDocument('posts/post')).toMatchObject({ likeCount: 200 });
  });

  it('counts 50 members who like, vote and comment at once', async () => {
    await runConcurrently(50, (index) =>
      Promise.all([
        writeAndDeliverOnce(`users/fan${index}/likes/post`, POST_LIKE),
        writeAndDeliverOnce(`posts/post/pollVotes/fan${index}`, {
          optionIndex: index < 10 ? 0 : 1,
        }),
        writeAndDeliverOnce(
          `${COMMENT_PATH}${index}`,
          createCommentDocument({ authorId: 'owner' }),
        ),
      ]),
    );
    expect(await readDocument('posts/post')).toMatchObject({
      likeCount: 50,
      commentCount: 50,
      pollVoteCounts: [10, 40],
    });
  });

  it('ignores a like that is delivered after its withdrawal', async () => {
    const deliverLike = await writeWithoutDelivery('users/other/likes/post', POST_LIKE);
    await writeAndDeliver('users/other/likes/post', null);
    await deliverLike();
    expect(await readDocument('posts/post')).toMatchObject({ likeCount: 0, score: 0 });
  });

  it("counts a comment's like on the comment alone", async () => {
    await writeComment();
    await writeAndDeliver('users/owner/likes/comment', { postId: 'post', commentId: 'comment' });
    expect(await readDocument(COMMENT_PATH)).toMatchObject({ likeCount: 1 });
    expect(await readDocument('posts/post')).toMatchObject({ likeCount: 0 });
  });

  it('stops counting a removed comment', async () => {
    await writeComment();
    await writeAndDeliver(COMMENT_PATH, { status: 'removed' });
    expect(await readDocument('posts/post')).toMatchObject({ commentCount: 0 });
  });
});

describe('scores', () => {
  it('rises with a like', async () => {
    await writeDocuments({ 'posts/post': { createdAt: new Date(Date.now() - 2 * HOUR_MS) } });
    await writeAndDeliver('users/other/likes/post', POST_LIKE);
    expect((await readDocument('posts/post'))?.score).toBeCloseTo(1 / 8, 2);
  });

  it('ranks 10 likes, idle for three days, below an hour-old post with 3', async () => {
    const createLikedPost = (likeCount: number, ageHours: number) =>
      createPostDocument({
        likeCount,
        score: likeCount / 3 ** 1.5,
        createdAt: new Date(Date.now() - ageHours * HOUR_MS),
      });
    await writeDocuments({
      'posts/idle': createLikedPost(10, 73),
      'posts/recent': createLikedPost(3, 1),
    });
    await runSchedule('community-refreshScores');
    const { docs } = await firestore.collection('posts').orderBy('score', 'desc').get();
    expect(docs.map(({ id }) => id)).toEqual(['recent', 'idle', 'post']);
  });

  it('lowers equal scores on both sides of a page boundary', async () => {
    const post = { likeCount: 1, commentCount: 0, score: 1, createdAt: new Date(0) };
    await writeDocuments(createDocuments(SCORE_PAGE_SIZE + 1, (index) => [`posts/${index}`, post]));
    await runSchedule('community-refreshScores');
    expect((await firestore.collection('posts').where('score', '==', 1).get()).size).toBe(0);
  });
});

describe('notifications', () => {
  it('links a mention to its comment, once', async () => {
    await writeComment({ body: '@철수님 이거 보세요 @철수' });
    expect(await readCollection('users/cheolsu/notifications')).toMatchObject([
      { type: 'mention', actorId: 'other', path: '/posts/post?commentId=comment' },
    ]);
  });

  it('stores the uids of existing mentioned members', async () => {
    await writeComment({ body: '@철수 @없는사람 @OWNER' });
    expect(await readDocument(COMMENT_PATH)).toMatchObject({ mentions: ['cheolsu', 'owner'] });
  });

  it("tells the post's author of a comment", async () => {
    await writeComment();
    expect(await listNotificationTypes('owner')).toEqual(['comment']);
  });

  it("tells the parent's author of a reply", async () => {
    await writeComment();
    await writeComment({ authorId: 'cheolsu', parentId: 'comment' }, 'posts/post/comments/reply');
    expect(await listNotificationTypes('other')).toEqual(['reply']);
  });

  it('sends only the mention to an author who is also mentioned', async () => {
    await writeComment({ body: '@owner hello' });
    expect(await listNotificationTypes('owner')).toEqual(['mention']);
  });

  it('sends no mention to a member who blocked the author', async () => {
    await writeDocuments({ 'users/cheolsu/blocks/other': { blockedId: 'other' } });
    await writeComment({ body: '@철수' });
    expect(await listNotificationTypes('cheolsu')).toEqual([]);
  });

  it('sends nothing for a comment that was deleted before its event arrived', async () => {
    const deliverCreation = await writeWithoutDelivery(COMMENT_PATH, createCommentDocument());
    await callAs('other', 'community-deleteComment', { postId: 'post', commentId: 'comment' });
    await deliverCreation();
    expect(await listNotificationTypes('owner')).toEqual([]);
  });

  it('does not repeat the mention in a post that is edited', async () => {
    await writeAndDeliver('posts/new', createPostDocument({ body: '@철수 hello' }));
    await writeAndDeliver('posts/new', { body: '@철수 hello again', revision: 1 });
    expect(await listNotificationTypes('cheolsu')).toEqual(['mention']);
  });
});

it('indexes the latest title when edits are delivered out of order', async () => {
  const deliverFirstEdit = await writeWithoutDelivery('posts/post', { title: 'Jab', revision: 1 });
  await writeAndDeliver('posts/post', { title: 'KO', revision: 2 });
  await deliverFirstEdit();
  expect(await readDocument('posts/post')).toMatchObject({ searchTokens: ['k', 'ko'] });
});

describe('deletion', () => {
  it('leaves a blank post without its video', async () => {
    await writeDocuments({ 'posts/post/attachments/video': { youtubeId: 'aB3_x-9Zq0K' } });
    await callAs('owner', 'community-deletePost', { postId: 'post' });
    expect(await readDocument('posts/post')).toMatchObject({
      status: 'deleted',
      title: '',
      body: '',
      poll: null,
    });
    expect(await readDocument('posts/post/attachments/video')).toBeUndefined();
  });

  it("removes the post's title from other members' notifications", async () => {
    await writeComment({ body: '@철수' });
    await callAs('owner', 'community-deletePost', { postId: 'post' });
    expect(await readCollection('users/cheolsu/notifications')).toMatchObject([{ subject: '' }]);
  });

  it('leaves a blank comment', async () => {
    await writeComment();
    await callAs('other', 'community-deleteComment', { postId: 'post', commentId: 'comment' });
    expect(await readDocument(COMMENT_PATH)).toMatchObject({ status: 'deleted', body: '' });
  });

  it.each([
    ['community-deletePost', 'other', { postId: 'post' }, 'common.errors.forbidden'],
    ['community-deletePost', 'owner', { postId: 'missing' }, 'common.errors.notFound'],
    [
      'community-deleteComment',
      'owner',
      { postId: 'post', commentId: 'comment' },
      'common.errors.forbidden',
    ],
  ])('refuses %s by %s for %j', async (name, uid, input, reason) => {
    await writeDocuments({ [COMMENT_PATH]: createCommentDocument() });
    expect(await getRefusalReason(callAs(uid, name, input))).toBe(reason);
  });
});
