import { commentSchema, type Comment } from '@onetwo/domain/community/comment';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { createDocumentOnce } from '../common/createDocumentOnce';
import { fetchReadableDocument, fetchSnapshots, parseSnapshots } from '../common/documents';
import { createRateLimitedBatch } from '../common/rateLimitedBatch';

const COMMENT_PAGE_SIZE = 30;
/** How many comments precede a linked comment on its page. */
const CONTEXT_COMMENT_COUNT = 15;

type CommentCursor = Pick<Comment, 'threadCreatedAt' | 'createdAt' | 'id'>;

export type CommentPageRequest =
  | { direction: 'after'; cursor: CommentCursor | null }
  | { direction: 'before'; cursor: CommentCursor }
  | { direction: 'around'; commentId: string };

export interface CommentPage {
  /** In display order. */
  items: Comment[];
  previousRequest: CommentPageRequest | null;
  nextRequest: CommentPageRequest | null;
}

function fetchComment(firestore: Firestore, postId: string, id: string): Promise<Comment | null> {
  return fetchReadableDocument(doc(firestore, 'posts', postId, 'comments', id), commentSchema);
}

/** Returns up to `count` comments past `cursor`, and the request for those past them, if any. */
async function fetchCommentRange(
  firestore: Firestore,
  postId: string,
  { direction, cursor }: Exclude<CommentPageRequest, { direction: 'around' }>,
  count: number,
): Promise<{ comments: Comment[]; continuation: CommentPageRequest | null }> {
  const order = direction === 'after' ? 'asc' : 'desc';
  const cursorValues = cursor && [
    Timestamp.fromMillis(cursor.threadCreatedAt),
    Timestamp.fromMillis(cursor.createdAt),
    cursor.id,
  ];
  const snapshots = await fetchSnapshots(
    query(
      collection(firestore, 'posts', postId, 'comments'),
      where('status', '==', 'visible'),
      ...['threadCreatedAt', 'createdAt', documentId()].map((field) => orderBy(field, order)),
      ...(cursorValues ? [startAfter(...cursorValues)] : []),
      limit(count + 1),
    ),
  );
  const comments = parseSnapshots(snapshots.slice(0, count), commentSchema);
  const lastComment = comments.at(-1);
  return {
    comments: direction === 'after' ? comments : comments.reverse(),
    continuation:
      lastComment && snapshots.length > count ? { direction, cursor: lastComment } : null,
  };
}

/** A page that starts among replies also needs the comment that they answer. */
async function prependParent(firestore: Firestore, comments: Comment[]): Promise<Comment[]> {
  const [firstComment] = comments;
  if (!firstComment?.parentId) return comments;
  const parent = await fetchComment(firestore, firstComment.postId, firstComment.parentId);
  return parent ? [parent, ...comments] : comments;
}

/** A request `around` a comment that is gone returns the first page. */
export async function fetchCommentPage(
  clients: FirebaseClients,
  postId: string,
  request: CommentPageRequest,
): Promise<CommentPage> {
  const { firestore } = clients;
  if (request.direction === 'after') {
    const later = await fetchCommentRange(firestore, postId, request, COMMENT_PAGE_SIZE);
    return { items: later.comments, previousRequest: null, nextRequest: later.continuation };
  }
  if (request.direction === 'before') {
    const earlier = await fetchCommentRange(firestore, postId, request, COMMENT_PAGE_SIZE);
    return {
      items: await prependParent(firestore, earlier.comments),
      previousRequest: earlier.continuation,
      nextRequest: { direction: 'after', cursor: earlier.comments.at(-1) ?? null },
    };
  }

  const cursor = await fetchComment(firestore, postId, request.commentId);
  if (cursor === null) return fetchCommentPage(clients, postId, { direction: 'after', cursor });
  const [earlier, later] = await Promise.all([
    fetchCommentRange(firestore, postId, { direction: 'before', cursor }, CONTEXT_COMMENT_COUNT),
    fetchCommentRange(firestore, postId, { direction: 'after', cursor }, COMMENT_PAGE_SIZE),
  ]);
  return {
    items: await prependParent(firestore, [...earlier.comments, cursor, ...later.comments]),
    previousRequest: earlier.continuation,
    nextRequest: later.continuation,
  };
}

export interface NewComment extends Pick<Comment, 'id' | 'postId' | 'body'> {
  authorId: string;
  /** The comment that was answered. A reply to a reply joins the same top-level comment. */
  repliedComment: Comment | null;
}

/** Can be repeated with the same `id`. */
export async function createComment(
  { firestore }: FirebaseClients,
  { id, repliedComment, ...fields }: NewComment,
): Promise<void> {
  const reference = doc(firestore, 'posts', fields.postId, 'comments', id);
  const comment = {
    ...fields,
    parentId: repliedComment && (repliedComment.parentId ?? repliedComment.id),
    threadCreatedAt: repliedComment
      ? Timestamp.fromMillis(repliedComment.threadCreatedAt)
      : serverTimestamp(),
    mentions: [],
    likeCount: 0,
    status: 'visible',
  };
  await createDocumentOnce(reference, comment, {
    batch: createRateLimitedBatch(firestore, fields.authorId, 'comment'),
    refusalReason: 'community.errors.commentRefused',
  });
}

export function deleteComment(clients: FirebaseClients, { postId, id }: Comment): Promise<void> {
  return callFunction(clients, 'community-deleteComment', { postId, commentId: id });
}
