import { gymIdInputSchema, gymUserInputSchema, saveGymInputSchema } from '@onetwo/domain/gyms/gym';
import { decideMembershipsInputSchema } from '@onetwo/domain/gyms/membership';
import { noticeIdInputSchema, saveNoticeInputSchema } from '@onetwo/domain/gyms/notice';
import {
  approveGymRequestInputSchema,
  rejectRequestInputSchema,
  requestIdInputSchema,
} from '@onetwo/domain/gyms/requests';
import { classSlotIdInputSchema, saveClassInputSchema } from '@onetwo/domain/gyms/timetable';
import { defineCallable } from '../common/callable';
import type { BackendContext } from '../common/context';
import { defineTrigger, type FunctionGroup } from '../common/triggers';
import { approveCoachApplication, rejectCoachApplication, revokeCoach } from './coaches';
import { notifyMemberOfFeedback } from './notifyMemberOfFeedback';
import { deleteFeedbackOfDeletedEntry } from './deleteFeedbackOfDeletedEntry';
import { approveGymRequest, rejectGymRequest } from './gymRequests';
import { handleMembershipChange } from './handleMembershipChange';
import { decideMemberships, leaveGym, removeMember } from './memberships';
import { deleteNotice, notifyMembersOfNotice, saveNotice } from './notices';
import { saveGym } from './saveGym';
import { deleteClassSlot, saveClass } from './timetable';

export function createGymsFunctions(context: BackendContext): FunctionGroup {
  return {
    // A suspended member may still end a coach's access to their log.
    leaveGym: defineCallable(context, 'signedIn', gymIdInputSchema, leaveGym),

    // Each of these handlers checks the gym's coachIds.
    decideMemberships: defineCallable(
      context,
      'member',
      decideMembershipsInputSchema,
      decideMemberships,
    ),
    removeMember: defineCallable(context, 'member', gymUserInputSchema, removeMember),
    saveNotice: defineCallable(context, 'member', saveNoticeInputSchema, saveNotice),
    deleteNotice: defineCallable(context, 'member', noticeIdInputSchema, deleteNotice),
    saveClass: defineCallable(context, 'member', saveClassInputSchema, saveClass),
    deleteClassSlot: defineCallable(context, 'member', classSlotIdInputSchema, deleteClassSlot),

    saveGym: defineCallable(context, 'operator', saveGymInputSchema, saveGym),
    approveGymRequest: defineCallable(
      context,
      'operator',
      approveGymRequestInputSchema,
      approveGymRequest,
    ),
    rejectGymRequest: defineCallable(
      context,
      'operator',
      rejectRequestInputSchema,
      rejectGymRequest,
    ),
    approveCoachApplication: defineCallable(
      context,
      'operator',
      requestIdInputSchema,
      approveCoachApplication,
    ),
    rejectCoachApplication: defineCallable(
      context,
      'operator',
      rejectRequestInputSchema,
      rejectCoachApplication,
    ),
    revokeCoach: defineCallable(context, 'operator', gymUserInputSchema, revokeCoach),

    onMembershipWritten: defineTrigger(
      context,
      'gyms/{gymId}/memberships/{userId}',
      handleMembershipChange,
    ),
    onNoticeWritten: defineTrigger(
      context,
      'gyms/{gymId}/notices/{noticeId}',
      notifyMembersOfNotice,
    ),
    onFeedbackWritten: defineTrigger(
      context,
      'trainingEntries/{entryId}/feedback/{feedbackId}',
      notifyMemberOfFeedback,
    ),
    onEntryWritten: defineTrigger(
      context,
      'trainingEntries/{entryId}',
      deleteFeedbackOfDeletedEntry,
    ),
  };
}
