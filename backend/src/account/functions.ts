import { authorizationGrantSchema } from '@onetwo/domain/account/provider';
import { nicknameInputSchema, signUpInputSchema } from '@onetwo/domain/account/signUp';
import * as z from 'zod';
import { defineCallable } from '../common/callable';
import type { BackendContext } from '../common/context';
import { defineSchedule, type FunctionGroup } from '../common/triggers';
import { cancelExpiredSignUps, cancelSignUp } from './cancelSignUp';
import { completeSignUp } from './completeSignUp';
import { exchangeAuthorizationGrant } from './exchangeAuthorizationGrant';
import { changeNickname, checkNickname } from './nicknames';

export function createAccountFunctions(context: BackendContext): FunctionGroup {
  return {
    exchangeAuthorizationGrant: defineCallable(
      context,
      'public',
      authorizationGrantSchema,
      exchangeAuthorizationGrant,
    ),
    completeSignUp: defineCallable(context, 'signedIn', signUpInputSchema, completeSignUp),
    cancelSignUp: defineCallable(context, 'signedIn', z.object({}), (_context, _input, uid) =>
      cancelSignUp(context, uid),
    ),
    cancelExpiredSignUps: defineSchedule(context, 'every day 04:00', cancelExpiredSignUps),
    checkNickname: defineCallable(context, 'signedIn', nicknameInputSchema, checkNickname),
    changeNickname: defineCallable(context, 'member', nicknameInputSchema, changeNickname),
  };
}
