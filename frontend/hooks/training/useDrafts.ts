import type { LocalEntry } from '@onetwo/domain/training/entry';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  deleteEntryDraft,
  listEntryDrafts,
  saveEntryDraft,
  type EntryDraft,
} from '../../services/training/drafts';
import {
  readEditorState,
  type EditorState,
  type EditorTarget,
} from '../../services/training/editEntries';
import { useOwnProfile, useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { throwStorageError } from './useLocalMutation';
import { getLocalQueryKey, LOCAL_QUERY_OPTIONS } from './useLocalQuery';

export function getDraftsQueryKey(uid: string | null): readonly unknown[] {
  return getLocalQueryKey(uid, ['drafts']);
}

export function useDrafts(): EntryDraft[] {
  const services = useServices();
  const uid = useUid();
  const { data } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getDraftsQueryKey(uid),
    queryFn: () => listEntryDrafts(services, uid),
  });
  return data ?? [];
}

/** What the editor starts from. It is read once, so that a sync never replaces typed text. */
export function useEditorState(target: EditorTarget): UseQueryResult<EditorState | null> {
  const services = useServices();
  const profile = useOwnProfile();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['entryEditor', profile?.id, target],
    queryFn: () => readEditorState(services, profile, target),
    gcTime: 0,
  });
}

export function useSaveDraft(): UseMutationResult<void, Error, LocalEntry> {
  const services = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();
  return useMutation({
    mutationFn: (values) => saveEntryDraft(services, uid, values),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: getDraftsQueryKey(uid) }),
    meta: { showsOwnError: true },
    gcTime: 0,
  });
}

export function useDeleteDraft(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  const uid = useUid();
  return useMutation({
    mutationFn: (entryId) => deleteEntryDraft(services, uid, entryId).catch(throwStorageError),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getDraftsQueryKey(uid) }),
  });
}
