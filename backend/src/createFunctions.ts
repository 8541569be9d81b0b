import { createAccountFunctions } from './account/functions';
import { createCommunityFunctions } from './community/functions';
import { createGymsFunctions } from './gyms/functions';
import { createMediaFunctions } from './media/functions';
import { createMessagesFunctions } from './messages/functions';
import { createModerationFunctions } from './moderation/functions';
import { createNotificationsFunctions } from './notifications/functions';
import { createProfileFunctions } from './profile/functions';
import { createTournamentsFunctions } from './tournaments/functions';
import { createTrainingFunctions } from './training/functions';
import type { BackendContext } from './common/context';
import type { FunctionGroup } from './common/triggers';

/** Creates every Function. Firebase deploys each as `{area}-{name}`. */
export function createFunctions(context: BackendContext): Record<string, FunctionGroup> {
  return {
    account: createAccountFunctions(context),
    community: createCommunityFunctions(context),
    training: createTrainingFunctions(context),
    tournaments: createTournamentsFunctions(context),
    gyms: createGymsFunctions(context),
    profile: createProfileFunctions(context),
    messages: createMessagesFunctions(context),
    notifications: createNotificationsFunctions(context),
    moderation: createModerationFunctions(context),
    media: createMediaFunctions(context),
  };
}
