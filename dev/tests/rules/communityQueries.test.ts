import type { FeedFilter } from '@onetwo/domain/community/feed';
import type { Page, SortKey } from '@onetwo/domain/community/mergeSources';
import { createSearchTokens } from '@onetwo/domain/community/search';
import type { FirebaseClients } from '@onetwo/frontend/lib/ports';
import * as documentService from '@onetwo/frontend/services/common/documents';
import {
  createComment,
  fetchCommentPage,
  type CommentPageRequest,
} from '@onetwo/frontend/services/community/comments';
import { createPollVote } from '@onetwo/frontend/services/community/pollVotes';
import { fetchFeedPage, fetchSearchPage } from '@onetwo/frontend/services/community/postLists';
import { createPost, fetchPostVideoId } from '@onetwo/frontend/services/community/posts';
import { createCommentDocument, createDocuments, createPostDocument } from '../support/community';
import { getFirestoreAs, seedDocuments } from '../support/rules';

// The app's own services run here against the rules. These two modules load only in the app.
jest.mock('@onetwo/frontend/lib/i18n', () => ({}));
jest.mock('p-timeout', () => (promise: Promise<unknown>) => promise);

const START_TIME = Date.UTC(2026, 0, 1);
const NEWEST: FeedFilter = { board: null, sort: 'newest', regionCode: null, followeeIds: null };

const getTime = (index: number) => new Date(START_TIME + index * 1001);
const getClients = (uid: string) => ({ firestore: getFirestoreAs(uid) }) as FirebaseClients;
const listIds = (items: { id: string }[]) => items.map(({ id }) => id);

async function fetchAllIds(fetchPage: (cursor: SortKey | null) => Promise<Page<{ id: string }>>) {
  const pages = [await fetchPage(null)];
  while (pages.at(-1)!.nextCursor) pages.push(await fetchPage(pages.at(-1)!.nextCursor));
  return pages.flatMap(({ items }) => listIds(items));
}

function fetchFeedIds(uid: string, filter: Partial<FeedFilter>) {
  return fetchAllIds((cursor) => fetchFeedPage(getClients(uid), { ...NEWEST, ...filter }, cursor));
}

/** Counts the reads of the queries in `operation` as Firestore bills them: at least one each. */
async function countReads(operation: () => Promise<unknown>) {
  const spy = jest.spyOn(documentService, 'fetchSnapshots');
  await operation();
  const results = await Promise.all(spy.mock.results.map(({ value }) => value));
  spy.mockRestore();
  return results.reduce((sum, snapshots) => sum + Math.max(1, snapshots.length), 0);
}

describe('the feed', () => {
  function seedPosts(count: number, getOverrides: (index: number) => object = () => ({})) {
    return seedDocuments(
      createDocuments(count, (index) => [
        `posts/p${index}`,
        createPostDocument({ createdAt: getTime(index), ...getOverrides(index) }),
      ]),
    );
  }

  it('pages through 45 posts with score 0 once each, newest first', async () => {
    await seedPosts(45);
    const expectedIds = Array.from({ length: 45 }, (_, index) => `p${44 - index}`);
    expect(await fetchFeedIds('guest', { sort: 'recommended' })).toEqual(expectedIds);
  });

  it('pages through posts of the same instant once each', async () => {
    await seedPosts(25, () => ({ createdAt: getTime(0) }));
    const expectedIds = Array.from({ length: 25 }, (_, index) => `p${index}`)
      .sort()
      .reverse();
    expect(await fetchFeedIds('guest', {})).toEqual(expectedIds);
  });

  it('puts the higher score first', async () => {
    await seedPosts(3, (index) => ({ score: [0.5, 2, 0][index] }));
    expect(await fetchFeedIds('guest', { sort: 'recommended' })).toEqual(['p1', 'p0', 'p2']);
  });

  it('combines board, region and Following', async () => {
    const match = { board: 'gear', regionCode: '11680', authorId: 'owner' };
    const changes = [{}, { board: 'diet' }, { regionCode: null }, { authorId: 'other' }];
    await seedPosts(4, (index) => ({ ...match, ...changes[index] }));
    const filter = { board: 'gear' as const, regionCode: '11680', followeeIds: ['owner'] };
    expect(await fetchFeedIds('follower', filter)).toEqual(['p0']);
  });

  it('continues past a malformed post', async () => {
    await seedPosts(25, (index) => (index === 5 ? { title: 7 } : {}));
    expect(await fetchFeedIds('guest', {})).toHaveLength(24);
  });

  it('reads 20 posts for a page', async () => {
    await seedPosts(100);
    expect(await countReads(() => fetchFeedPage(getClients('guest'), NEWEST, null))).toBe(20);
  });

  it('finds a title behind pages that match only one term', async () => {
    await seedPosts(45, (index) => {
      const title = index === 0 ? '스파링 장비 추천' : '스파링 후기';
      return { title, searchTokens: createSearchTokens(title) };
    });
    const { items } = await fetchSearchPage(getClients('guest'), '장비 스파링', null);
    expect(listIds(items)).toEqual(['p0']);
  });
});

describe('the Following feed', () => {
  function createEntry(userId: string, index: number, visibility = 'followers') {
    const content = { date: '2026-01-01', durationMin: 60, rows: [], sparringRounds: 0, notes: '' };
    return { ...content, userId, photoKeys: [], visibility, createdAt: getTime(index) };
  }

  /** Seeds items that alternate between posts and entries, from followees in scattered order. */
  async function seedFollowees(followCount: number, itemCount: number) {
    const followeeIds = Array.from({ length: followCount }, (_, index) => `followee${index}`);
    await seedDocuments({
      'posts/stranger': createPostDocument({ authorId: 'other' }),
      'trainingEntries/private': createEntry('followee0', 0, 'coaches'),
      ...createDocuments(followCount, (index) => [
        `users/follower/following/followee${index}`,
        { followerId: 'follower', followeeId: followeeIds[index] },
      ]),
    });
    await seedDocuments(
      createDocuments(itemCount, (index) => {
        const authorId = followeeIds[(index * 37) % followCount]!;
        return index % 2 === 0
          ? [`posts/i${index}`, createPostDocument({ authorId, createdAt: getTime(index) })]
          : [`trainingEntries/i${index}`, createEntry(authorId, index)];
      }),
    );
    const expectedIds = Array.from({ length: itemCount }, (_, index) => `i${index}`).reverse();
    return { followeeIds, expectedIds };
  }

  it.each([
    [0, 0],
    [1, 45],
    [31, 65],
    [300, 65],
  ])('is complete and in order with %i follows', async (followCount, itemCount) => {
    const { followeeIds, expectedIds } = await seedFollowees(followCount, itemCount);
    expect(await fetchFeedIds('follower', { followeeIds })).toEqual(expectedIds);
  });

  // The budgets of 80 and 250 reads, less 20 for the authors' profiles.
  it.each([
    [20, 60],
    [300, 230],
  ])('reads a page of %i follows with at most %i reads', async (followCount, readBudget) => {
    const { followeeIds } = await seedFollowees(followCount, 400);
    const fetchPage = () => fetchFeedPage(getClients('follower'), { ...NEWEST, followeeIds }, null);
    expect(await countReads(fetchPage)).toBeLessThanOrEqual(readBudget);
  });

  it('keeps the other entries when one follow has been removed', async () => {
    const { followeeIds, expectedIds } = await seedFollowees(3, 30);
    const filter = { followeeIds: [...followeeIds, 'formerFollowee'] };
    expect(await fetchFeedIds('follower', filter)).toEqual(expectedIds);
  });

  it('leaves entries out of Recommended', async () => {
    const { followeeIds } = await seedFollowees(1, 2);
    expect(await fetchFeedIds('follower', { followeeIds, sort: 'recommended' })).toEqual(['i0']);
  });
});

describe('a long comment thread', () => {
  const fetchPage = (request: CommentPageRequest) =>
    fetchCommentPage(getClients('guest'), 'post', request);

  /** Seeds `c0`, `c1` and so on. Every tenth is top-level and the rest reply to it. */
  async function seedThread(count: number) {
    await seedDocuments({
      'posts/post': createPostDocument(),
      ...createDocuments(count, (index) => {
        const parentIndex = index - (index % 10);
        const comment = createCommentDocument({
          parentId: index === parentIndex ? null : `c${parentIndex}`,
          threadCreatedAt: getTime(parentIndex),
          createdAt: getTime(index),
        });
        return [`posts/post/comments/c${index}`, comment];
      }),
    });
  }

  it('opens at comment 1,500 of 2,000 with under 50 reads', async () => {
    await seedThread(2000);
    const readCount = await countReads(async () => {
      const { items } = await fetchPage({ direction: 'around', commentId: 'c1500' });
      expect(listIds(items)).toContain('c1500');
    });
    expect(readCount).toBeLessThan(50);
  });

  it('pages from a linked comment to both ends without a gap', async () => {
    await seedThread(120);
    const pages = [await fetchPage({ direction: 'around', commentId: 'c63' })];
    while (pages[0]!.previousRequest) pages.unshift(await fetchPage(pages[0]!.previousRequest));
    while (pages.at(-1)!.nextRequest) pages.push(await fetchPage(pages.at(-1)!.nextRequest!));
    expect([...new Set(pages.flatMap(({ items }) => listIds(items)))]).toEqual(
      Array.from({ length: 120 }, (_, index) => `c${index}`),
    );
  });

  it('opens at its start if the linked comment is gone', async () => {
    await seedThread(3);
    const { items } = await fetchPage({ direction: 'around', commentId: 'deleted' });
    expect(listIds(items)).toEqual(['c0', 'c1', 'c2']);
  });
});

describe('a write that is repeated after a lost acknowledgement', () => {
  const identity = { postId: 'post', authorId: 'owner', poll: null };
  const content = {
    board: 'gear' as const,
    title: 'Gloves',
    body: 'Which size?',
    photoKeys: [],
    thumbnailKey: null,
    regionCode: null,
    youtubeId: null,
  };

  it('leaves one post, with the latest content', async () => {
    await createPost(getClients('owner'), identity, content);
    await createPost(getClients('owner'), identity, { ...content, youtubeId: 'aB3_x-9Zq0K' });
    expect(await fetchFeedIds('guest', {})).toEqual(['post']);
    expect(await fetchPostVideoId(getClients('guest'), 'post')).toBe('aB3_x-9Zq0K');
  });

  it('leaves one comment', async () => {
    await seedDocuments({ 'posts/post': createPostDocument() });
    const comment = {
      id: 'c',
      postId: 'post',
      authorId: 'other',
      body: 'Hi',
      repliedComment: null,
    };
    await createComment(getClients('other'), comment);
    await createComment(getClients('other'), comment);
    const request = { direction: 'after', cursor: null } as const;
    const { items } = await fetchCommentPage(getClients('guest'), 'post', request);
    expect(listIds(items)).toEqual(['c']);
  });

  it('keeps the first vote', async () => {
    const poll = { options: ['a', 'b'], endsAt: new Date(Date.now() + 3_600_000) };
    await seedDocuments({ 'posts/post': createPostDocument({ poll }) });
    const castVote = (optionIndex: number) =>
      createPollVote(getClients('other'), 'post', { userId: 'other', optionIndex });
    await castVote(1);
    expect(await castVote(0)).toBe(1);
  });
});
