import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';
import { applyContentFilter } from '../moderation/contentFilter';
import { contentStatusSchema } from './post';

export const COMMENT_MAX_LENGTH = 1000;

export const commentBodySchema = applyContentFilter(createRequiredTextSchema(COMMENT_MAX_LENGTH));

/** `posts/{postId}/comments/{id}`. */
export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  /** The top-level comment that this one replies to. */
  parentId: idSchema.nullable(),
  /** Null once the author has deleted the account. */
  authorId: idSchema.nullable(),
  body: z.string(),
  /** The uids of the members whom the body mentions. */
  mentions: z.array(idSchema),
  likeCount: z.number(),
  status: contentStatusSchema,
  /** `createdAt` of the top-level comment. Ordering by it keeps replies after their parent. */
  threadCreatedAt: instantSchema,
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;

export const deleteCommentInputSchema = z.object({ postId: idSchema, commentId: idSchema });

/** Returns the route that opens a post, scrolled to a comment if `commentId` is given. */
export function getPostPath(postId: string, commentId?: string): string {
  return commentId ? `/posts/${postId}?commentId=${commentId}` : `/posts/${postId}`;
}

/** A row of a comment list. `missingParent` stands for a deleted or hidden comment with replies. */
export type CommentListItem =
  { kind: 'comment'; id: string; comment: Comment } | { kind: 'missingParent'; id: string };

/** Puts each reply under its parent and drops duplicates. `comments` is in display order. */
export function groupComments(comments: readonly Comment[]): CommentListItem[] {
  const commentsById = new Map(comments.map((comment) => [comment.id, comment]));
  const repliesByParentId = new Map<string, CommentListItem[]>();
  for (const comment of commentsById.values()) {
    const parentId = comment.parentId ?? comment.id;
    const replies = repliesByParentId.get(parentId) ?? [];
    if (comment.parentId !== null) replies.push({ kind: 'comment', id: comment.id, comment });
    repliesByParentId.set(parentId, replies);
  }
  return [...repliesByParentId].flatMap(([id, replies]): CommentListItem[] => {
    const comment = commentsById.get(id);
    return [comment ? { kind: 'comment', id, comment } : { kind: 'missingParent', id }, ...replies];
  });
}
