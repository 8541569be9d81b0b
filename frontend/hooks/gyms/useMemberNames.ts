import type { GymUserInput } from '@onetwo/domain/gyms/gym';
import { useProfile } from '../account/useProfile';
import { useMembershipApplication } from './useMemberships';

interface MemberNames {
  /** The real name, or else the nickname. Empty while neither has loaded. */
  name: string;
  /** Undefined if `name` already shows it. */
  nickname: string | undefined;
}

/** How a coach sees a member or an applicant. */
export function useMemberNames(ids: GymUserInput): MemberNames {
  const nickname = useProfile(ids.userId).data?.nickname;
  const realName = useMembershipApplication(ids).data?.realName;
  return realName ? { name: realName, nickname } : { name: nickname ?? '', nickname: undefined };
}
