import { createSearchMatcher } from '@onetwo/domain/common/hangulSearch';
import type { Membership } from '@onetwo/domain/gyms/membership';
import { useQueries } from '@tanstack/react-query';
import { useProfiles } from '../account/useProfiles';
import { useApplicationOptions } from './useMemberships';
import { useMemberActivityOptions } from './useSharedEntries';

interface MemberFilter {
  /** Matches the real name or the nickname. */
  searchText: string;
  isAwaitingOnly: boolean;
}

interface FilteredMembers {
  matches: Membership[];
  /** Whether members that are still being read may yet match. */
  isLoading: boolean;
  /** Set if a member could not be read, so that `matches` may be incomplete. */
  error: Error | null;
  retry: () => void;
}

/** Filters a coach's roster. It reads every member's name or activity only while it needs them. */
export function useMemberFilter(
  members: Membership[],
  { searchText, isAwaitingOnly }: MemberFilter,
): FilteredMembers {
  const getApplicationOptions = useApplicationOptions();
  const getActivityOptions = useMemberActivityOptions();
  const isSearching = searchText.trim() !== '';
  const userIds = members.map(({ userId }) => userId);
  const profiles = useProfiles(isSearching ? userIds : []);
  const applications = useQueries({
    queries: (isSearching ? members : []).map(getApplicationOptions),
  });
  const activities = useQueries({
    queries: (isAwaitingOnly ? userIds : []).map(getActivityOptions),
  });

  const nicknamesByUid = new Map(profiles.map(({ id, nickname }) => [id, nickname]));
  const matchesSearch = createSearchMatcher(searchText);
  const matches = members.filter(({ userId }, index) => {
    const names = [applications[index]?.data?.realName ?? '', nicknamesByUid.get(userId) ?? ''];
    const isAwaitingFeedback = activities[index]?.data?.isAwaitingFeedback ?? false;
    return names.some(matchesSearch) && (!isAwaitingOnly || isAwaitingFeedback);
  });

  const queries = [...applications, ...activities];
  const failedQueries = queries.filter(({ isError }) => isError);
  return {
    matches,
    isLoading: queries.some(({ isPending }) => isPending),
    error: failedQueries[0]?.error ?? null,
    retry: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
