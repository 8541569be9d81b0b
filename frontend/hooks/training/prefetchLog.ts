import { getLocalDate } from '@onetwo/domain/common/calendar';
import { getWeekStart } from '@onetwo/domain/common/days';
import type { QueryClient } from '@tanstack/react-query';
import type { Services } from '../../lib/ports';
import { getEntryListOptions } from './useEntries';
import { getLocalQueryOptions, type LocalQuery } from './useLocalQuery';
import {
  createConsistencyQuery,
  createGridTotalsQuery,
  createWeekTotalsQuery,
} from './useStatistics';

/** Reads the Log tab's data from SQLite, so that the tab's first frame shows the real figures. */
export function prefetchLog(services: Services, queryClient: QueryClient, uid: string): void {
  const today = getLocalDate(Date.now());
  const statisticsQueries: LocalQuery<unknown>[] = [
    createConsistencyQuery(today),
    createGridTotalsQuery(today),
    createWeekTotalsQuery(getWeekStart(today)),
  ];
  for (const localQuery of statisticsQueries) {
    void queryClient.prefetchQuery(getLocalQueryOptions(services, uid, localQuery));
  }
  void queryClient.prefetchInfiniteQuery(getEntryListOptions(services, uid));
}
