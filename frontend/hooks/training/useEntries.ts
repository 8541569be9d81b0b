import { idSchema } from '@onetwo/domain/common/document';
import type { TrainingEntry } from '@onetwo/domain/training/entry';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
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
export function useEntryList(): UseInfiniteQueryResult<OwnEntry[]> {
  const services = useServices();
  const uid = useUid();
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    ...useFocusedQueryOptions(),
    queryKey: getLocalQueryKey(uid, ['list']),
    queryFn: ({ pageParam }) => (uid === null ? [] : listEntryPage(services, uid, pageParam)),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (page) => {
      const lastEntry = page[ENTRY_PAGE_SIZE - 1];
      return lastEntry && getCursor(lastEntry);
    },
    select: ({ pages }) => pages.flat(),
  });
}

export function useDayEntries(date: string): UseQueryResult<OwnEntry[]> {
  return useLocalQuery(['day', date], (services, uid) => listDayEntries(services, uid, date), []);
}

export function useOwnEntry(entryId: string): UseQueryResult<OwnEntry | null> {
  return useLocalQuery(
    ['entry', entryId],
    (services, uid) => readEntry(services, uid, entryId),
    null,
  );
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
  return useLocalQuery(
    ['previousRounds', cursor, exercise],
    (services, uid) => findPreviousRounds(services, uid, cursor, exercise),
    null,
  );
}

export function useUsedExercises(): string[] {
  return useLocalQuery(['usedExercises'], listUsedExercises, []).data ?? [];
}
