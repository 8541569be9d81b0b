import type { BadgeCode } from '@onetwo/domain/training/badges';
import type { LocalEntry, Visibility } from '@onetwo/domain/training/entry';
import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { logError } from '../../lib/logError';
import { deleteEntry, saveEntry, storeVisibilityChoice } from '../../services/training/editEntries';
import type { OwnEntry } from '../../services/training/entries';
import { requeueFailedChanges } from '../../services/training/syncTraining';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { getOwnEntryKey } from './useEntries';
import { useLocalMutation } from './useLocalMutation';
import { getLocalQueryKey } from './useLocalQuery';

/** Resolves with the badges that the entry earned. */
export function useSaveEntry(): UseMutationResult<BadgeCode[], Error, LocalEntry> {
  const queryClient = useQueryClient();
  return useLocalMutation(async (services, uid, entry) => {
    const newBadges = await saveEntry(services, uid, entry);
    // The share card then renders without waiting for SQLite.
    queryClient.setQueryData<OwnEntry>(getLocalQueryKey(uid, getOwnEntryKey(entry.id)), {
      ...entry,
      syncStatus: 'pending',
    });
    return newBadges;
  });
}

export function useDeleteEntry(): UseMutationResult<void, Error, string> {
  return useLocalMutation(deleteEntry);
}

export function useRetryFailedChanges(): UseMutationResult<void, Error, void> {
  return useLocalMutation(requeueFailedChanges);
}

export function useStoreVisibilityChoice(): (visibility: Visibility) => void {
  const services = useServices();
  const uid = useUid();
  return (visibility) => {
    if (uid === null) return;
    storeVisibilityChoice(services, uid, visibility).catch((error) =>
      logError('Storing the visibility choice failed', error),
    );
  };
}
