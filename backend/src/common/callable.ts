import { profileSchema, type Profile } from '@onetwo/domain/account/profile';
import { AppError, isErrorReason } from '@onetwo/domain/common/errors';
import { FUNCTIONS_REGION } from '@onetwo/domain/common/functions';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
} from 'firebase-functions/https';
import type * as z from 'zod';
import type { BackendContext } from './context';
import { fetchDocument } from './documents';

/** What a handler receives as `caller` at each access level. */
interface CallerByAccess {
  public: null;
  /** The uid of anyone who is signed in: without a profile yet, or suspended, too. */
  signedIn: string;
  /** A member who is not suspended. */
  member: Profile;
  operator: Profile;
}

type Access = keyof CallerByAccess;
type Callable = CallableFunction<unknown, Promise<unknown>>;

function requireUid(request: CallableRequest): string {
  if (!request.auth) throw new AppError('common.errors.signInRequired');
  return request.auth.uid;
}

async function requireMember(context: BackendContext, request: CallableRequest): Promise<Profile> {
  const reference = context.firestore.doc(`users/${requireUid(request)}`);
  const profile = await fetchDocument(reference, profileSchema);
  if (!profile) throw new AppError('common.errors.signInRequired');
  if (profile.suspended) throw new AppError('common.errors.suspended');
  return profile;
}

const authorizers: {
  [Level in Access]: (
    context: BackendContext,
    request: CallableRequest,
  ) => Promise<CallerByAccess[Level]>;
} = {
  public: async () => null,
  signedIn: async (_context, request) => requireUid(request),
  member: requireMember,
  operator: async (context, request) => {
    const profile = await requireMember(context, request);
    if (!profile.roles.includes('operator')) throw new AppError('common.errors.forbidden');
    return profile;
  },
};

function parseInput<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const reason = result.error.issues.map((issue) => issue.message).find(isErrorReason);
  throw new AppError(reason ?? 'common.errors.invalidInput');
}

/**
 * Defines a callable that authorizes the caller, then validates the input, then runs `handler`.
 * An `AppError` reaches the app with its reason; any other error is logged and hidden.
 */
export function defineCallable<Level extends Access, Input>(
  context: BackendContext,
  access: Level,
  inputSchema: z.ZodType<Input>,
  handler: (
    context: BackendContext,
    input: Input,
    caller: CallerByAccess[Level],
  ) => Promise<unknown>,
): Callable {
  return onCall({ region: FUNCTIONS_REGION }, async (request) => {
    try {
      const caller = await authorizers[access](context, request);
      return await handler(context, parseInput(inputSchema, request.data), caller);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new HttpsError('failed-precondition', error.message, { reason: error.reason });
    }
  });
}
