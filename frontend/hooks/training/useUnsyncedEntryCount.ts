import { countUnsyncedRecords } from '../../services/training/records';
import { useLocalQuery } from './useLocalQuery';

const NO_ENTRIES = { pending: 0, failed: 0 };

export function useEntrySyncCounts(): typeof NO_ENTRIES {
  const { data } = useLocalQuery({
    key: ['syncCounts'],
    readData: async ({ databases }, uid) =>
      countUnsyncedRecords(await databases.open(uid), 'entries'),
    guestData: NO_ENTRIES,
  });
  return data ?? NO_ENTRIES;
}

/** Returns how many of the member's entries have a change that the server does not. */
export function useUnsyncedEntryCount(): number {
  const { pending, failed } = useEntrySyncCounts();
  return pending + failed;
}
