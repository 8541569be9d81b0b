import { normalizeNickname } from '@onetwo/domain/account/nickname';
import type { Profile } from '@onetwo/domain/account/profile';
import { filterBlocked } from '@onetwo/domain/moderation/block';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { searchMembers } from '../../services/profile/searchMembers';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';

/** Members whose nickname starts with `text`. Idle for a guest and for an empty `text`. */
export function useMemberSearch(text: string): UseQueryResult<Profile[]> {
  const services = useServices();
  const uid = useUid();
  const blockedUserIds = useBlockedUserIds();
  const prefix = normalizeNickname(text);
  const isEnabled = uid !== null && prefix !== '';
  return useQuery({
    queryKey: ['memberSearch', uid, prefix],
    queryFn: isEnabled ? () => searchMembers(services, prefix) : skipToken,
    select: (profiles) => filterBlocked(profiles, blockedUserIds, ({ id }) => id),
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
}
