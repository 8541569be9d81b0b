import type {
  ContactAnswer,
  ContactForm,
  ContactRequest,
} from '@onetwo/domain/moderation/contactRequest';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  answerContactRequest,
  fetchContactRequest,
  submitContactRequest,
  watchContactQueue,
  watchOwnContactRequests,
} from '../../services/moderation/contactRequests';
import { useUid } from '../account/useSession';
import { useLiveQuery } from '../common/useLiveQuery';
import { useNewDocumentId } from '../common/useNewDocumentId';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';

export function useOwnContactRequests(uid: string): UseQueryResult<ContactRequest[]> {
  const services = useServices();
  return useLiveQuery({
    queryKey: ['ownContactRequests', uid],
    subscribe: watchOwnContactRequests(services, uid),
    isPersisted: true,
  });
}

export function useSubmitContactRequest(uid: string): UseMutationResult<void, Error, ContactForm> {
  const services = useServices();
  const requestId = useNewDocumentId();
  const { requestIfUndetermined } = useNotificationPermission();
  return useMutation({
    mutationFn: (form) => submitContactRequest(services, uid, requestId, form),
    onSuccess: () => void requestIfUndetermined(),
  });
}

export function useContactQueue(
  status: ContactRequest['status'],
): UseQueryResult<ContactRequest[]> {
  const services = useServices();
  return useLiveQuery({
    queryKey: ['contactQueue', useUid(), status],
    subscribe: watchContactQueue(services, status),
  });
}

export function useContactRequest(requestId: string): UseQueryResult<ContactRequest | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['contactRequest', useUid(), requestId],
    queryFn: () => fetchContactRequest(services, requestId),
  });
}

export function useAnswerContactRequest(): UseMutationResult<void, Error, ContactAnswer> {
  const services = useServices();
  return useMutation({ mutationFn: (input) => answerContactRequest(services, input) });
}
