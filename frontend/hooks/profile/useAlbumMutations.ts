import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { addAlbumVideo, deleteAlbumItem } from '../../services/profile/album';
import { useServices } from '../common/useServices';
import { getAlbumQueryKey } from './useAlbum';

export function useAddAlbumVideo(
  uid: string,
): UseMutationResult<void, Error, { itemId: string; youtubeId: string }> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ itemId, youtubeId }) => addAlbumVideo(services, uid, itemId, youtubeId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getAlbumQueryKey(uid) }),
  });
}

/** Takes the item's id. */
export function useDeleteAlbumItem(uid: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (itemId) => deleteAlbumItem(services, uid, itemId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getAlbumQueryKey(uid) }),
  });
}
