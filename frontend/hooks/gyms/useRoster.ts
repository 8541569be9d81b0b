import type { Gym } from '@onetwo/domain/gyms/gym';
import type { Membership } from '@onetwo/domain/gyms/membership';
import { filterBlocked } from '@onetwo/domain/moderation/block';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';
import { useMemberships } from './useMemberships';

interface Roster {
  query: UseQueryResult<Membership[]>;
  /** The verified members, without the coaches and without blocked members. */
  userIds: string[];
}

export function useRoster(gym: Gym, maxCount?: number): Roster {
  const query = useMemberships(gym.id, 'verified', maxCount && maxCount + gym.coachIds.length);
  const userIds = (query.data ?? [])
    .map(({ userId }) => userId)
    .filter((userId) => !gym.coachIds.includes(userId))
    .slice(0, maxCount);
  return { query, userIds: filterBlocked(userIds, useBlockedUserIds(), (userId) => userId) };
}
