import { createCommentDocument, createPostDocument } from '../support/community';
import {
  callAs,
  createMember,
  listNotificationTypes,
  readCollection,
  readDocument,
  writeAndDeliver,
  writeWithoutDelivery,
} from '../support/functions';

const SPAM = '@other 바카라';
const COMMENT_PATH = 'posts/post/comments/comment';

beforeEach(() => Promise.all([createMember('owner'), createMember('other')]));

it.each([
  ['title', { title: SPAM }],
  ['body', { body: SPAM }],
  ['poll', { poll: { options: ['a', SPAM], endsAt: new Date() } }],
])('hides and reports a post with spam in its %s, and notifies nobody', async (_, fields) => {
  await writeAndDeliver('posts/post', createPostDocument(fields));
  expect(await readDocument('posts/post')).toMatchObject({ status: 'auto_hidden' });
  expect(await readCollection('reports')).toMatchObject([
    { targetId: 'post', ownerId: 'owner', reason: 'spam', status: 'open' },
  ]);
  expect(await listNotificationTypes('other')).toEqual([]);
});

it('hides a post whose edit adds spam', async () => {
  await writeAndDeliver('posts/post', createPostDocument());
  await writeAndDeliver('posts/post', { body: SPAM, revision: 1 });
  expect(await readCollection('reports')).toMatchObject([{ targetId: 'post', revision: 1 }]);
});

it('hides and reports an abusive comment, which neither counts nor notifies', async () => {
  await writeAndDeliver('posts/post', createPostDocument());
  await writeAndDeliver(COMMENT_PATH, createCommentDocument({ body: 'kill yourself' }));
  expect(await readCollection('reports')).toMatchObject([
    { targetType: 'comment', parentId: 'post', reason: 'abuse' },
  ]);
  expect(await readDocument('posts/post')).toMatchObject({ commentCount: 0 });
  expect(await listNotificationTypes('owner')).toEqual([]);
});

it('leaves a comment visible after a dismissal, when its event is delivered again', async () => {
  await createMember('operator', { roles: ['member', 'operator'] });
  const comment = createCommentDocument({ body: SPAM });
  const deliverCreation = await writeWithoutDelivery(COMMENT_PATH, comment);
  await deliverCreation();
  await callAs('operator', 'moderation-applyAction', {
    actionId: 'action',
    type: 'dismiss',
    target: { targetType: 'comment', targetId: 'comment', parentId: 'post', ownerId: 'other' },
  });
  await deliverCreation();
  expect(await readDocument(COMMENT_PATH)).toMatchObject({ status: 'visible' });
});
