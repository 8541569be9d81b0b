import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { StoredValue } from '../../lib/database/storedValues';
import { logError } from '../../lib/logError';
import { useServices } from './useServices';

type UpdateList<T> = (update: (items: T[]) => T[]) => Promise<void>;

/**
 * A list of unfinished work that outlives its screen and the app, in the database of `uid`. While
 * SQLite fails, the list still works from memory.
 */
export function useStoredList<T>(
  name: string,
  storedList: StoredValue<T[]>,
  uid: string,
): [T[], UpdateList<T>] {
  const { databases } = useServices();
  const queryClient = useQueryClient();
  const logStorageError = (error: unknown): void =>
    logError(`Access to the stored list ${name} failed`, error);
  const options = queryOptions<T[]>({
    queryKey: ['storedList', name, uid],
    queryFn: async () => (await storedList.read(databases, uid).catch(logStorageError)) ?? [],
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const { data: items = [] } = useQuery(options);

  const updateList: UpdateList<T> = async (update) => {
    await queryClient.ensureQueryData(options);
    const nextItems = update(queryClient.getQueryData(options.queryKey) ?? []);
    queryClient.setQueryData(options.queryKey, nextItems);
    await storedList.write(databases, uid, nextItems).catch(logStorageError);
  };

  return [items, updateList];
}
