import { deletionRequestSchema } from '@onetwo/domain/moderation/accountDeletion';
import { contactAnswerSchema } from '@onetwo/domain/moderation/contactRequest';
import { actionRequestSchema } from '@onetwo/domain/moderation/moderationAction';
import * as z from 'zod';
import { defineCallable } from '../common/callable';
import type { BackendContext } from '../common/context';
import { defineSchedule, defineTrigger, type FunctionGroup } from '../common/triggers';
import { answerContactRequest } from './answerContactRequest';
import { applyAction } from './applyAction';
import { handleDeletionJobChange, resumeDeletions } from './deletion/runDeletion';
import { startDeletion } from './deletion/startDeletion';
import { exportAccount } from './exportAccount';
import { flagOverdueReports } from './flagOverdueReports';
import { handleReportChange } from './handleReportChange';
import { removeBlockedFollows } from './removeBlockedFollows';

export function createModerationFunctions(context: BackendContext): FunctionGroup {
  return {
    applyAction: defineCallable(context, 'operator', actionRequestSchema, applyAction),
    answerContactRequest: defineCallable(
      context,
      'operator',
      contactAnswerSchema,
      answerContactRequest,
    ),
    exportAccount: defineCallable(context, 'signedIn', z.object({}), exportAccount),
    deleteAccount: defineCallable(context, 'signedIn', deletionRequestSchema, startDeletion),
    onDeletionJobWritten: defineTrigger(context, 'accountDeletions/{uid}', handleDeletionJobChange),
    resumeDeletions: defineSchedule(context, 'every 60 minutes', resumeDeletions),
    onReportWritten: defineTrigger(context, 'reports/{reportId}', handleReportChange),
    onBlockWritten: defineTrigger(context, 'users/{uid}/blocks/{blockedId}', removeBlockedFollows),
    flagOverdueReports: defineSchedule(context, 'every 15 minutes', flagOverdueReports),
  };
}
