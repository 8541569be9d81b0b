import { idSchema } from '@onetwo/domain/common/document';
import type { TrainingEntry } from '@onetwo/domain/training/entry';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Services } from '../../lib/ports';
import {
  ENTRY_PAGE_SIZE,
  fetchEntry,
  findPreviousRounds,
  listDayEntries,
  listEntryPage,
  listUsedExercises,
  readEntry,
  type EntryCursor,
  type OwnEntry,
} from '../../services/training/entries';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import {
  getLocalQueryKey,
  LOCAL_QUERY_OPTIONS,
  useFocusedQueryOptions,
  useLocalQuery,
} from './useLocalQuery';

function getCursor({ date, createdAt, id }: EntryCursor): EntryCursor {
  return { date, createdAt, id };
}

/** The member's entries, newest first, a page at a time. */
export function getEntryListOptions(
  services: Services,
  uid: string | null,
): UseInfiniteQueryOptions<OwnEntry[], Error, OwnEntry[], QueryKey, EntryCursor | null> {
  return {
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getLocalQueryKey(uid, ['list']),
    queryFn: ({ pageParam }) => (uid === null ? [] : listEntryPage(services, uid, pageParam)),
    initialPageParam: null,
    getNextPageParam: (page) => {
      const lastEntry = page[ENTRY_PAGE_SIZE - 1];
      return lastEntry && getCursor(lastEntry);
    },
    select: ({ pages }) => pages.flat(),
  };
}

export function useEntryList(): UseInfiniteQueryResult<OwnEntry[]> {
  const options = getEntryListOptions(useServices(), useUid());
  return useInfiniteQuery({ ...options, ...useFocusedQueryOptions() });
}

export function useDayEntries(date: string): UseQueryResult<OwnEntry[]> {
  return useLocalQuery({
    key: ['day', date],
    readData: (services, uid) => listDayEntries(services, uid, date),
    guestData: [],
  });
}

export function getOwnEntryKey(entryId: string): QueryKey {
  return ['entry', entryId];
}

export function useOwnEntry(entryId: string): UseQueryResult<OwnEntry | null> {
  return useLocalQuery({
    key: getOwnEntryKey(entryId),
    readData: (services, uid) => readEntry(services, uid, entryId),
    guestData: null,
  });
}

/** An entry that is not on this device. It is never cached in SQLite: its owner may unshare it. */
export function useServerEntry(entryId: string): UseQueryResult<TrainingEntry | null> {
  const services = useServices();
  const uid = useUid();
  return useQuery({
    queryKey: ['trainingEntry', uid, entryId],
    queryFn: () =>
      uid !== null && idSchema.safeParse(entryId).success ? fetchEntry(services, entryId) : null,
    staleTime: 0,
  });
}

/** The rounds of `exercise` in the newest earlier entry that has it, or null if none does. */
export function usePreviousRounds(
  entry: EntryCursor,
  exercise: string,
): UseQueryResult<number | null> {
  const cursor = getCursor(entry);
  return useLocalQuery({
    key: ['previousRounds', cursor, exercise],
    readData: (services, uid) => findPreviousRounds(services, uid, cursor, exercise),
    guestData: null,
  });
}

export function useUsedExercises(): string[] {
  const query = useLocalQuery({
    key: ['usedExercises'],
    readData: listUsedExercises,
    guestData: [],
  });
  return query.data ?? [];
}
