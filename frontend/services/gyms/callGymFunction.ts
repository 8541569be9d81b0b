import type { GymIdInput, GymUserInput, SaveGymInput } from '@onetwo/domain/gyms/gym';
import type { DecideMembershipsInput } from '@onetwo/domain/gyms/membership';
import type { NoticeIdInput, SaveNoticeInput } from '@onetwo/domain/gyms/notice';
import type {
  ApproveGymRequestInput,
  RejectRequestInput,
  RequestIdInput,
} from '@onetwo/domain/gyms/requests';
import type { ClassSlotIdInput, SaveClassInput } from '@onetwo/domain/gyms/timetable';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';

/** The input of each callable, by name. Every one of them can be repeated safely. */
export interface GymFunctionInputs {
  leaveGym: GymIdInput;
  decideMemberships: DecideMembershipsInput;
  removeMember: GymUserInput;
  saveNotice: SaveNoticeInput;
  deleteNotice: NoticeIdInput;
  saveClass: SaveClassInput;
  deleteClassSlot: ClassSlotIdInput;
  saveGym: SaveGymInput;
  approveGymRequest: ApproveGymRequestInput;
  rejectGymRequest: RejectRequestInput;
  approveCoachApplication: RequestIdInput;
  rejectCoachApplication: RejectRequestInput;
  revokeCoach: GymUserInput;
}

export function callGymFunction<Name extends keyof GymFunctionInputs>(
  clients: FirebaseClients,
  name: Name,
  input: GymFunctionInputs[Name],
): Promise<void> {
  return callFunction(clients, `gyms-${name}`, input);
}
