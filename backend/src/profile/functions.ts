import { removeFollowerInputSchema } from '@onetwo/domain/profile/follow';
import { defineCallable } from '../common/callable';
import type { BackendContext } from '../common/context';
import { defineTrigger, type FunctionGroup } from '../common/triggers';
import { handleFollowChange } from './handleFollowChange';
import { removeFollower } from './removeFollower';

export function createProfileFunctions(context: BackendContext): FunctionGroup {
  return {
    onFollowWritten: defineTrigger(
      context,
      'users/{followerId}/following/{followeeId}',
      handleFollowChange,
    ),
    removeFollower: defineCallable(context, 'member', removeFollowerInputSchema, removeFollower),
  };
}
