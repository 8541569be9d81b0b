import { deleteCommentInputSchema } from '@onetwo/domain/community/comment';
import { deletePostInputSchema } from '@onetwo/domain/community/post';
import { defineCallable } from '../common/callable';
import type { BackendContext } from '../common/context';
import { defineSchedule, defineTrigger, type FunctionGroup } from '../common/triggers';
import { handleLikeChange, handlePollVoteChange } from './counts';
import { deleteComment, deletePost } from './deleteContent';
import { handleCommentChange } from './handleCommentChange';
import { handlePostChange } from './handlePostChange';
import { refreshScores } from './refreshScores';

export function createCommunityFunctions(context: BackendContext): FunctionGroup {
  return {
    deletePost: defineCallable(context, 'member', deletePostInputSchema, deletePost),
    deleteComment: defineCallable(context, 'member', deleteCommentInputSchema, deleteComment),
    onPostWritten: defineTrigger(context, 'posts/{postId}', handlePostChange),
    onCommentWritten: defineTrigger(
      context,
      'posts/{postId}/comments/{commentId}',
      handleCommentChange,
    ),
    onPollVoteWritten: defineTrigger(
      context,
      'posts/{postId}/pollVotes/{uid}',
      handlePollVoteChange,
    ),
    onLikeWritten: defineTrigger(context, 'users/{uid}/likes/{targetId}', handleLikeChange),
    refreshScores: defineSchedule(context, 'every 15 minutes', refreshScores),
  };
}
