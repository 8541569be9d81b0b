import type { Profile } from '@onetwo/domain/account/profile';
import { idSchema } from '@onetwo/domain/common/document';
import type { UseQueryResult } from '@tanstack/react-query';
import { watchProfile } from '../../services/account/profiles';
import { watchMissingDocument } from '../../services/common/documents';
import { getProfileQueryKey } from '../account/useProfile';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';

interface VisibleProfile {
  query: UseQueryResult<Profile | null>;
  /** Null while loading, and alike for a deleted member and a block, which must not be told apart. */
  profile: Profile | null;
}

/** The live profile that a route names. `userId` may come from a link and be malformed. */
export function useVisibleProfile(userId: string): VisibleProfile {
  const services = useServices();
  const isBlocked = useBlockedUserIds().has(userId);
  const query = useLiveQuery({
    queryKey: getProfileQueryKey(userId),
    subscribe: idSchema.safeParse(userId).success
      ? watchProfile(services, userId)
      : watchMissingDocument,
    isPersisted: true,
  });
  return { query, profile: isBlocked ? null : (query.data ?? null) };
}
