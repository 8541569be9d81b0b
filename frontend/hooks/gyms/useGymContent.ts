import type { Notice } from '@onetwo/domain/gyms/notice';
import type { ClassSlot } from '@onetwo/domain/gyms/timetable';
import type { UseQueryResult } from '@tanstack/react-query';
import { watchClassSlots, watchNotices } from '../../services/gyms/gymContent';
import { useLiveQuery } from '../common/useLiveQuery';
import { useServices } from '../common/useServices';

const NOTICE_MAX_COUNT = 100;

export function useNotices(gymId: string, maxCount = NOTICE_MAX_COUNT): UseQueryResult<Notice[]> {
  return useLiveQuery({
    queryKey: ['gymNotices', gymId, maxCount],
    subscribe: watchNotices(useServices(), gymId, maxCount),
    isPersisted: true,
  });
}

export function useClassSlots(gymId: string): UseQueryResult<ClassSlot[]> {
  return useLiveQuery({
    queryKey: ['gymClassSlots', gymId],
    subscribe: watchClassSlots(useServices(), gymId),
    isPersisted: true,
  });
}
