import type { Profile } from '@onetwo/domain/account/profile';
import type { Post } from '@onetwo/domain/community/post';
import type { ModerationAction } from '@onetwo/domain/moderation/moderationAction';
import type { Evidence, Report, Target } from '@onetwo/domain/moderation/report';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PageCursor } from '../../services/common/newestPages';
import {
  fetchActionPage,
  fetchSuspendedMembers,
  watchEvidence,
  watchOpenReports,
  watchReportedPost,
} from '../../services/moderation/reportQueue';
import { useUid } from '../account/useSession';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';

// Reported content is never persisted on the operator's device.

/** The prefix of the queries that no listener keeps current after an operator's action. */
export const MODERATION_RECORDS_KEY = 'moderationRecords';

export function useOpenReports(): UseQueryResult<Report[]> {
  const services = useServices();
  return useLiveQuery({
    queryKey: ['openReports', useUid()],
    subscribe: watchOpenReports(services),
  });
}

export function useEvidence(reportId: string): UseQueryResult<Evidence | null> {
  const services = useServices();
  return useLiveQuery({
    queryKey: ['evidence', useUid(), reportId],
    subscribe: watchEvidence(services, reportId),
  });
}

/** Returns the current status of a reported post, or null for any other target. */
export function useReportedPostStatus({ targetType, targetId }: Target): Post['status'] | null {
  const services = useServices();
  const { data: post } = useLiveQuery({
    queryKey: ['reportedPost', useUid(), targetType, targetId],
    subscribe: targetType === 'post' ? watchReportedPost(services, targetId) : null,
  });
  return post?.status ?? null;
}

export function useActionLog(): UseInfiniteQueryResult<ModerationAction[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: [MODERATION_RECORDS_KEY, useUid(), 'actions'],
    queryFn: ({ pageParam }) => fetchActionPage(services, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useSuspendedMembers(): UseQueryResult<Profile[]> {
  const services = useServices();
  return useQuery({
    queryKey: [MODERATION_RECORDS_KEY, useUid(), 'suspendedMembers'],
    queryFn: () => fetchSuspendedMembers(services),
  });
}
