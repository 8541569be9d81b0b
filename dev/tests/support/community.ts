import type { DocumentData } from 'firebase/firestore';
import { createComment, createPost } from '../../seed/moderationDocuments';

/** Returns a stored post by `owner`. */
export function createPostDocument(overrides: DocumentData = {}): DocumentData {
  return createPost('owner', {
    title: 'First day at the gym',
    body: 'Three rounds of jump rope were enough.',
    ...overrides,
  });
}

/** Returns a stored top-level comment by `other` on `posts/post`. */
export function createCommentDocument(overrides: DocumentData = {}): DocumentData {
  const createdAt = overrides.createdAt ?? new Date();
  return createComment('post', 'other', {
    body: 'It gets easier.',
    threadCreatedAt: createdAt,
    createdAt,
    ...overrides,
  });
}

/** Returns documents by path, one for each index below `count`. */
export function createDocuments(
  count: number,
  createDocument: (index: number) => [path: string, data: DocumentData],
): Record<string, DocumentData> {
  return Object.fromEntries(Array.from({ length: count }, (_, index) => createDocument(index)));
}
