import type { GymUserInput } from '@onetwo/domain/gyms/gym';
import type { CoachApplication, CoachApplicationForm } from '@onetwo/domain/gyms/requests';
import type { DraftPhoto } from '@onetwo/domain/media/photo';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  submitCoachApplication,
  watchLatestCoachApplication,
  watchPendingCoachApplications,
} from '../../services/gyms/requests';
import { deleteLocalPhoto, uploadDraftPhotos } from '../../services/media/photos';
import { useUid } from '../account/useSession';
import { useLiveQuery } from '../common/useLiveQuery';
import { useNewDocumentId } from '../common/useNewDocumentId';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

export function useLatestCoachApplication(gymId: string): CoachApplication | undefined {
  const services = useServices();
  const uid = useUid();
  const { data: applications } = useLiveQuery({
    queryKey: ['latestCoachApplication', uid, gymId],
    subscribe: uid === null ? null : watchLatestCoachApplication(services, gymId, uid),
  });
  return applications?.[0];
}

export function usePendingCoachApplications(): UseQueryResult<CoachApplication[]> {
  return useLiveQuery({
    queryKey: ['pendingCoachApplications', useUid()],
    subscribe: watchPendingCoachApplications(useServices()),
  });
}

/** `onUpload` receives the photo with its key; keep it, so that a retry skips the upload. */
export function useSubmitCoachApplication(
  ids: GymUserInput,
  onUpload: (photos: DraftPhoto[]) => void,
): UseMutationResult<void, Error, CoachApplicationForm> {
  const services = useServices();
  const applicationId = useNewDocumentId();
  const { requestIfUndetermined } = useNotificationPermission();
  return useMutation({
    mutationFn: async ({ photos, note }: CoachApplicationForm) => {
      const [proofPhotoKey = null] = await uploadDraftPhotos(services, photos, (drafts) =>
        onUpload(drafts),
      );
      await submitCoachApplication(services, applicationId, { ...ids, note, proofPhotoKey });
    },
    onSuccess: (_result, { photos: [photo] }) => {
      if (photo?.local) void deleteLocalPhoto(services, photo.local);
      void requestIfUndetermined();
    },
  });
}
