import type { DocumentData } from 'firebase/firestore';

/** Returns a stored post by `owner`. */
export function createPostDocument(overrides: DocumentData = {}): DocumentData {
  return {
    authorId: 'owner',
    board: 'beginner',
    title: 'First day at the gym',
    body: 'Three rounds of jump rope were enough.',
    photoKeys: [],
    thumbnailKey: null,
    hasVideo: false,
    regionCode: null,
    poll: null,
    pollVoteCounts: [],
    mentions: [],
    searchTokens: [],
    likeCount: 0,
    commentCount: 0,
    score: 0,
    status: 'visible',
    revision: 0,
    createdAt: new Date(),
    ...overrides,
  };
}

/** Returns a stored top-level comment by `other` on `posts/post`. */
export function createCommentDocument(overrides: DocumentData = {}): DocumentData {
  const createdAt = overrides.createdAt ?? new Date();
  return {
    postId: 'post',
    parentId: null,
    authorId: 'other',
    body: 'It gets easier.',
    mentions: [],
    likeCount: 0,
    status: 'visible',
    threadCreatedAt: createdAt,
    createdAt,
    ...overrides,
  };
}

/** Returns documents by path, one for each index below `count`. */
export function createDocuments(
  count: number,
  createDocument: (index: number) => [path: string, data: DocumentData],
): Record<string, DocumentData> {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => createDocument(index)));
}
