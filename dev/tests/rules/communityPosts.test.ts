import { DAY_MS } from '@onetwo/domain/common/durations';
import { POLL_OPTION_MAX_COUNT, POLL_OPTION_MAX_LENGTH } from '@onetwo/domain/community/poll';
import {
  boardSchema,
  POST_BODY_MAX_LENGTH,
  POST_PHOTO_MAX_COUNT,
  POST_TITLE_MAX_LENGTH,
} from '@onetwo/domain/community/post';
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
  writeBatch,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { createPostDocument } from '../support/community';
import { ACTIVE_ROLES, startRateLimitedBatch } from '../support/communityRules';
import {
  ALL_ROLES,
  getFirestoreAs,
  isAllowed,
  listAllowedRoles,
  seedDocuments,
} from '../support/rules';

const VIDEO_PATH = 'posts/post/attachments/video';
const VIDEO = { youtubeId: 'aB3_x-9Zq0K' };

function startPostBatch(authorId: string, overrides: DocumentData = {}, postId = 'post') {
  const post = createPostDocument({ authorId, createdAt: serverTimestamp(), ...overrides });
  const firestore = getFirestoreAs(authorId);
  return startRateLimitedBatch(authorId, 'post').set(doc(firestore, 'posts', postId), post);
}

function createPoll(options: unknown[], durationDays = 3) {
  return { options, endsAt: new Date(Date.now() + durationDays * DAY_MS) };
}

function createPhotoKeys(count: number, uid = 'owner') {
  return Array.from({ length: count }, () => `${uid}/${'a'.repeat(32)}`);
}

function editPost(firestore: Firestore, changes: DocumentData) {
  return updateDoc(doc(firestore, 'posts/post'), { revision: 1, ...changes });
}

describe('reading a post', () => {
  it.each([
    ['visible', ALL_ROLES],
    ['auto_hidden', ['owner', 'operator']],
    ['removed', ['owner', 'operator']],
  ])('that is %s', async (status, expectedRoles) => {
    await seedDocuments({ 'posts/post': createPostDocument({ status }) });
    expect(await listAllowedRoles((db) => getDoc(doc(db, 'posts/post')))).toEqual(expectedRoles);
  });

  it('lets everyone list visible posts', async () => {
    const roles = await listAllowedRoles((db) =>
      getDocs(query(collection(db, 'posts'), where('status', '==', 'visible'))),
    );
    expect(roles).toEqual(ALL_ROLES);
  });

  it("lets only the author and operators list an author's posts of any status", async () => {
    const roles = await listAllowedRoles((db) =>
      getDocs(query(collection(db, 'posts'), where('authorId', '==', 'owner'))),
    );
    expect(roles).toEqual(['owner', 'operator']);
  });
});

describe('creating a post', () => {
  it('is for members who are not suspended', async () => {
    const roles = await listAllowedRoles((_db, role) => startPostBatch(role, {}, role).commit());
    expect(roles).toEqual(ACTIVE_ROLES);
  });

  it('accepts every field at its limit, with a video', async () => {
    const options = Array(POLL_OPTION_MAX_COUNT).fill('가'.repeat(POLL_OPTION_MAX_LENGTH));
    const batch = startPostBatch('owner', {
      title: '가'.repeat(POST_TITLE_MAX_LENGTH),
      body: '가'.repeat(POST_BODY_MAX_LENGTH),
      photoKeys: createPhotoKeys(POST_PHOTO_MAX_COUNT),
      thumbnailKey: createPhotoKeys(1)[0],
      regionCode: '11680',
      hasVideo: true,
      poll: createPoll(options, 31),
    }).set(doc(getFirestoreAs('owner'), VIDEO_PATH), VIDEO);
    expect(await isAllowed(batch.commit())).toBe(true);
  });

  it.each<[string, DocumentData]>([
    ["another member's name", { authorId: 'other' }],
    ['an unknown board', { board: 'market' }],
    ['a blank title', { title: '  ' }],
    ['a long title', { title: '가'.repeat(POST_TITLE_MAX_LENGTH + 1) }],
    ['a long body', { body: '가'.repeat(POST_BODY_MAX_LENGTH + 1) }],
    ['too many photos', { photoKeys: createPhotoKeys(POST_PHOTO_MAX_COUNT + 1) }],
    ["another member's photo", { photoKeys: createPhotoKeys(1, 'other') }],
    ["another member's thumbnail", { thumbnailKey: createPhotoKeys(1, 'other')[0] }],
    ['coordinates as the region', { regionCode: '37.5,127.0' }],
    ['one poll option', { poll: createPoll(['a']) }],
    ['too many poll options', { poll: createPoll(Array(POLL_OPTION_MAX_COUNT + 1).fill('a')) }],
    ['a long poll option', { poll: createPoll(['a', 'b'.repeat(POLL_OPTION_MAX_LENGTH + 1)]) }],
    ['a poll that has ended', { poll: createPoll(['a', 'b'], -1) }],
    ['votes', { pollVoteCounts: [9] }],
    ['likes', { likeCount: 1 }],
    ['comments', { commentCount: 1 }],
    ['a score', { score: 1 }],
    ['mentions', { mentions: ['other'] }],
    ['search tokens', { searchTokens: ['a'] }],
    ['a chosen status', { status: 'removed' }],
    ['a chosen time', { createdAt: new Date(Date.now() + DAY_MS) }],
    ['an unknown field', { isPinned: true }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await isAllowed(startPostBatch('owner', overrides).commit())).toBe(false);
  });

  it('needs the rate limit document in its batch', async () => {
    const post = createPostDocument({ createdAt: serverTimestamp() });
    expect(await isAllowed(setDoc(doc(getFirestoreAs('owner'), 'posts/post'), post))).toBe(false);
  });

  it('cannot replace a hidden post', async () => {
    await seedDocuments({ 'posts/post': createPostDocument({ status: 'auto_hidden' }) });
    expect(await isAllowed(startPostBatch('owner').commit())).toBe(false);
  });
});

describe('changing a post', () => {
  const documents = { 'posts/post': createPostDocument() };

  it('lets only the author edit', async () => {
    const roles = await listAllowedRoles((db) => editPost(db, { title: 'Edited' }), documents);
    expect(roles).toEqual(['owner']);
  });

  it.each(boardSchema.options)('accepts the board %s', async (board) => {
    await seedDocuments(documents);
    expect(await isAllowed(editPost(getFirestoreAs('owner'), { board }))).toBe(true);
  });

  it.each<DocumentData>([
    { authorId: 'other' },
    { likeCount: 5 },
    { commentCount: 5 },
    { score: 5 },
    { status: 'deleted' },
    { mentions: ['other'] },
    { searchTokens: ['a'] },
    { pollVoteCounts: [5] },
    { poll: { options: ['a', 'b'] } },
    { title: 'Edited', revision: 0 },
  ])('refuses the change %j', async (changes) => {
    await seedDocuments(documents);
    expect(await isAllowed(editPost(getFirestoreAs('owner'), changes))).toBe(false);
  });

  it('lets nobody edit a hidden post', async () => {
    await seedDocuments({ 'posts/post': createPostDocument({ status: 'auto_hidden' }) });
    expect(await listAllowedRoles((db) => editPost(db, { title: 'Edited' }))).toEqual([]);
  });

  it('lets nobody delete the document', async () => {
    expect(await listAllowedRoles((db) => deleteDoc(doc(db, 'posts/post')), documents)).toEqual([]);
  });
});

describe("a post's video", () => {
  const documents = { 'posts/post': createPostDocument({ hasVideo: true }), [VIDEO_PATH]: VIDEO };
  const readVideo = (firestore: Firestore) => getDoc(doc(firestore, VIDEO_PATH));
  const createMode = (durationMs: number) => ({
    'users/owner/private/tournamentMode': { expiresAt: new Date(Date.now() + durationMs) },
  });

  it.each<[string, Record<string, DocumentData>, string[]]>([
    ['by default', {}, ALL_ROLES],
    ['during tournament mode', createMode(DAY_MS), ['owner']],
    ['after tournament mode', createMode(-DAY_MS), ALL_ROLES],
    [
      'on a hidden post',
      { 'posts/post': createPostDocument({ status: 'auto_hidden' }) },
      ['owner', 'operator'],
    ],
  ])('has its readers %s', async (_description, changes, expectedRoles) => {
    await seedDocuments({ ...documents, ...changes });
    expect(await listAllowedRoles(readVideo)).toEqual(expectedRoles);
  });

  it("is removed only by the author's edit", async () => {
    const roles = await listAllowedRoles(
      (db) =>
        writeBatch(db)
          .update(doc(db, 'posts/post'), { hasVideo: false, revision: 1 })
          .delete(doc(db, VIDEO_PATH))
          .commit(),
      documents,
    );
    expect(roles).toEqual(['owner']);
  });

  it('cannot change without a new revision of the post', async () => {
    const roles = await listAllowedRoles((db) => setDoc(doc(db, VIDEO_PATH), VIDEO), documents);
    expect(roles).toEqual([]);
  });

  it('refuses a URL as the id', async () => {
    const batch = startPostBatch('owner', { hasVideo: true }).set(
      doc(getFirestoreAs('owner'), VIDEO_PATH),
      { youtubeId: 'https://example.org' },
    );
    expect(await isAllowed(batch.commit())).toBe(false);
  });
});
