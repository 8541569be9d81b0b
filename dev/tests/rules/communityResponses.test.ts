import { COMMENT_MAX_LENGTH } from '@onetwo/domain/community/comment';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type DocumentData,
} from 'firebase/firestore';
import { createCommentDocument, createPostDocument } from '../support/community';
import { ACTIVE_ROLES, startRateLimitedBatch } from '../support/communityRules';
import {
  ALL_ROLES,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  seedDocuments,
} from '../support/rules';

const HOUR_MS = 3_600_000;
const PARENT_PATH = 'posts/post/comments/parent';
const PARENT_CREATED_AT = new Date(Date.now() - HOUR_MS);
const UNBLOCKED_ROLES = ACTIVE_ROLES.filter((role) => role !== 'blocked');

function seedPost(overrides: DocumentData = {}) {
  const poll = { options: ['a', 'b'], endsAt: new Date(Date.now() + HOUR_MS) };
  return seedDocuments({ 'posts/post': createPostDocument({ poll, ...overrides }) });
}

function seedParent(overrides: DocumentData = {}) {
  const parent = createCommentDocument({ createdAt: PARENT_CREATED_AT, ...overrides });
  return seedDocuments({ [PARENT_PATH]: parent });
}

beforeEach(() => Promise.all([seedPost(), seedParent()]));

describe('comments', () => {
  function createComment(authorId: string, overrides: DocumentData = {}) {
    const comment = createCommentDocument({ authorId, createdAt: serverTimestamp(), ...overrides });
    const reference = doc(getFirestoreAs(authorId), `posts/post/comments/${authorId}`);
    return startRateLimitedBatch(authorId, 'comment').set(reference, comment).commit();
  }

  function createReply(authorId: string, threadCreatedAt = PARENT_CREATED_AT) {
    return createComment(authorId, { parentId: 'parent', threadCreatedAt });
  }

  it.each([
    ['visible', ALL_ROLES],
    ['auto_hidden', ['owner', 'operator']],
  ])('are listed by the readers of a post that is %s', async (status, expectedRoles) => {
    await seedPost({ status });
    const roles = await listAllowedRoles((db) =>
      getDocs(query(collection(db, 'posts/post/comments'), where('status', '==', 'visible'))),
    );
    expect(roles).toEqual(expectedRoles);
  });

  it('are read by nobody once removed', async () => {
    await seedParent({ status: 'removed' });
    expect(await listAllowedRoles((db) => getDoc(doc(db, PARENT_PATH)))).toEqual([]);
  });

  it("are written by active members without a block with the post's author", async () => {
    expect(await listAllowedRoles((_db, role) => createComment(role))).toEqual(UNBLOCKED_ROLES);
  });

  it("are answered by active members without a block with the comment's author", async () => {
    await Promise.all([seedPost({ authorId: 'other' }), seedParent({ authorId: 'owner' })]);
    expect(await listAllowedRoles((_db, role) => createReply(role))).toEqual(UNBLOCKED_ROLES);
  });

  it('are accepted under the content of a deleted account', async () => {
    await Promise.all([seedPost({ authorId: null }), seedParent({ authorId: null })]);
    expect(await isAllowed(createReply('other'))).toBe(true);
  });

  it('are accepted at their length limit', async () => {
    const body = '가'.repeat(COMMENT_MAX_LENGTH);
    expect(await isAllowed(createComment('other', { body }))).toBe(true);
  });

  it.each<[string, DocumentData]>([
    ["another member's name", { authorId: 'owner' }],
    ['a blank body', { body: ' ' }],
    ['a long body', { body: '가'.repeat(COMMENT_MAX_LENGTH + 1) }],
    ['likes', { likeCount: 1 }],
    ['mentions', { mentions: ['owner'] }],
    ['a chosen status', { status: 'removed' }],
    ["another post's id", { postId: 'another' }],
    ['a chosen position', { threadCreatedAt: PARENT_CREATED_AT }],
    ['a missing parent', { parentId: 'missing' }],
  ])('are refused with %s', async (_description, overrides) => {
    expect(await isAllowed(createComment('other', overrides))).toBe(false);
  });

  it('have one reply level', async () => {
    await seedParent({ parentId: 'grandparent' });
    expect(await isAllowed(createReply('other'))).toBe(false);
  });

  it("keep a reply at its parent's position", async () => {
    expect(await isAllowed(createReply('other', new Date(0)))).toBe(false);
  });

  it('are refused on a hidden post', async () => {
    await seedPost({ status: 'auto_hidden' });
    expect(await listAllowedRoles((_db, role) => createComment(role))).toEqual([]);
  });

  it('are edited by nobody', async () => {
    const roles = await listAllowedRoles((db) => updateDoc(doc(db, PARENT_PATH), { body: 'New' }));
    expect(roles).toEqual([]);
  });

  it('are deleted by no client', async () => {
    expect(await listAllowedRoles((db) => deleteDoc(doc(db, PARENT_PATH)))).toEqual([]);
  });
});

describe('poll votes', () => {
  function castVote(role: string, optionIndex = 1, userId = role) {
    const reference = doc(getFirestoreAs(role), `posts/post/pollVotes/${userId}`);
    return setDoc(reference, { userId, optionIndex, createdAt: serverTimestamp() });
  }

  it('are cast by active members', async () => {
    expect(await listAllowedRoles((_db, role) => castVote(role))).toEqual(ACTIVE_ROLES);
  });

  it("are not cast in another member's name", async () => {
    expect(await isAllowed(castVote('other', 1, 'owner'))).toBe(false);
  });

  it('are read only by the voter', async () => {
    await castVote('other');
    const roles = await listAllowedRoles((db) => getDoc(doc(db, 'posts/post/pollVotes/other')));
    expect(roles).toEqual(['other']);
  });

  it('are not changed', async () => {
    await castVote('other');
    expect(await isAllowed(castVote('other', 0))).toBe(false);
  });

  it('are not withdrawn', async () => {
    await castVote('other');
    const roles = await listAllowedRoles((db) => deleteDoc(doc(db, 'posts/post/pollVotes/other')));
    expect(roles).toEqual([]);
  });

  it.each([-1, 2, 0.5])('are refused for the option %d', async (optionIndex) => {
    expect(await isAllowed(castVote('other', optionIndex))).toBe(false);
  });

  it('are refused after the end', async () => {
    await seedPost({ poll: { options: ['a', 'b'], endsAt: new Date(Date.now() - HOUR_MS) } });
    expect(await isAllowed(castVote('other'))).toBe(false);
  });
});

describe('likes', () => {
  function saveLike(role: string, path: string, commentId: string | null = null) {
    const like = { postId: 'post', commentId, createdAt: serverTimestamp() };
    return setDoc(doc(getFirestoreAs(role), path), like);
  }

  it.each([null, 'parent'])('are given by active members (comment %s)', async (commentId) => {
    const roles = await listAllowedRoles((_db, role) =>
      saveLike(role, `users/${role}/likes/${commentId ?? 'post'}`, commentId),
    );
    expect(roles).toEqual(ACTIVE_ROLES);
  });

  it('are written, and written again, only by their owner', async () => {
    await saveLike('owner', 'users/owner/likes/post');
    const roles = await listAllowedRoles((_db, role) => saveLike(role, 'users/owner/likes/post'));
    expect(roles).toEqual(['owner']);
  });

  it('are listed only by their owner', async () => {
    const roles = await listAllowedRoles((db) => getDocs(collection(db, 'users/owner/likes')));
    expect(roles).toEqual(['owner']);
  });

  it('are withdrawn only by their owner', async () => {
    const roles = await listAllowedRoles((db) => deleteDoc(doc(db, 'users/owner/likes/post')));
    expect(roles).toEqual(['owner']);
  });

  it('cannot count twice under another id', async () => {
    expect(await isAllowed(saveLike('other', 'users/other/likes/second'))).toBe(false);
  });

  it('are refused on a hidden post', async () => {
    await seedPost({ status: 'auto_hidden' });
    expect(await isAllowed(saveLike('other', 'users/other/likes/post'))).toBe(false);
  });
});
