import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { blockMember, unblockMember } from '../../services/moderation/blocks';
import { showToast } from '../../store/toastStore';
import { useServices } from '../common/useServices';
import { useTranslation } from '../common/useTranslation';

interface BlockPair {
  blockerId: string;
  blockedId: string;
}

// Neither touches the cache: the listener of `useBlockSync` sees the write at once.

export function useBlockMember(): UseMutationResult<void, Error, BlockPair> {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    mutationFn: ({ blockerId, blockedId }) => blockMember(services, blockerId, blockedId),
    onSuccess: () => showToast('success', t('moderation.block.blocked')),
  });
}

export function useUnblockMember(): UseMutationResult<void, Error, BlockPair> {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    mutationFn: ({ blockerId, blockedId }) => unblockMember(services, blockerId, blockedId),
    onSuccess: () => showToast('success', t('moderation.block.unblocked')),
  });
}
