import { getLocalDate } from '@onetwo/domain/common/calendar';
import { useQuery } from '@tanstack/react-query';

const getToday = (): string => getLocalDate(Date.now());

/** The device's calendar date, which stays right past midnight and after time in the background. */
export function useToday(): string {
  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    initialData: getToday,
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: 60_000,
  }).data;
}
