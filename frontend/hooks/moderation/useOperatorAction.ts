import type {
  ActionRequest,
  ModerationActionType,
} from '@onetwo/domain/moderation/moderationAction';
import type { Target } from '@onetwo/domain/moderation/report';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createDocumentId } from '../../services/common/documents';
import { applyAction } from '../../services/moderation/reportQueue';
import { confirmAction } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { getProfileQueryKey } from '../account/useProfile';
import { useServices } from '../common/useServices';
import { useTranslation } from '../common/useTranslation';
import { MODERATION_RECORDS_KEY } from './useReportQueue';

interface OperatorAction {
  /** Asks for confirmation, then applies the action to the target. */
  requestAction: (type: ModerationActionType) => Promise<void>;
  /** The action in flight, if any. */
  pendingType: ModerationActionType | null;
}

export function useOperatorAction(target: Target): OperatorAction {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (request: ActionRequest) => applyAction(services, request),
    onSuccess: (_result, request) => {
      showToast('success', t(`moderation.actions.${request.type}.toast`));
      return Promise.all([
        queryClient.invalidateQueries({ queryKey: [MODERATION_RECORDS_KEY] }),
        queryClient.invalidateQueries({ queryKey: getProfileQueryKey(request.target.ownerId) }),
      ]);
    },
  });
  // A recycled list row keeps its mutation, which may be about the previous row's target.
  const lastRequest =
    mutation.variables?.target.targetId === target.targetId ? mutation.variables : null;

  async function requestAction(type: ModerationActionType): Promise<void> {
    const isProfileRemoval = type === 'remove' && target.targetType === 'user';
    const isConfirmed = await confirmAction({
      title: t(
        isProfileRemoval
          ? 'moderation.actions.clearProfileTitle'
          : `moderation.actions.${type}.title`,
      ),
      message: t(`moderation.actions.${type}.message`),
      confirmLabel: t(`moderation.actions.${type}.label`),
      icon: 'gavel',
      isDestructive: type === 'remove' || type === 'suspend',
    });
    if (!isConfirmed) return;
    const isRetry = mutation.isError && lastRequest?.type === type;
    const actionId = isRetry ? lastRequest.actionId : createDocumentId(services.firestore);
    mutation.mutate({ actionId, type, target });
  }

  return { requestAction, pendingType: mutation.isPending ? (lastRequest?.type ?? null) : null };
}
