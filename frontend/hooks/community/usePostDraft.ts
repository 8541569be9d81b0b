import type { PostDraft } from '@onetwo/domain/community/postDraft';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { logError } from '../../lib/logError';
import { readPostDraft, type DraftOwner } from '../../services/community/drafts';
import { useServices } from '../common/useServices';

/** Reads the draft once. `data.draft` is null if there is none, or SQLite cannot be read. */
export function usePostDraft(owner: DraftOwner): UseQueryResult<{ draft: PostDraft | null }> {
  const services = useServices();
  return useQuery({
    queryKey: ['postDraft', owner.uid, owner.editedPost?.id],
    queryFn: async () => ({
      draft: await readPostDraft(services, owner).catch((error: unknown) => {
        logError('Reading the post draft failed', error);
        return null;
      }),
    }),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
