import type { DecideMembershipsInput } from '@onetwo/domain/gyms/membership';
import { confirmAction } from '../../store/dialogStore';
import { useTranslation } from '../common/useTranslation';
import { useGymMutation } from './useGymMutation';

interface DecisionAction {
  onPress: () => void;
  isLoading: boolean;
  disabled: boolean;
}

/** Returns the two actions on the requests of `userIds`. A rejection asks first. */
export function useMembershipDecision(
  ids: Omit<DecideMembershipsInput, 'status'>,
): Record<'approve' | 'reject', DecisionAction> {
  const { t } = useTranslation();
  const count = ids.userIds.length;
  const approval = useGymMutation('decideMemberships', t('gyms.coach.approvedToast'));
  const rejection = useGymMutation('decideMemberships', t('gyms.coach.rejectedToast'));

  async function confirmRejection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('gyms.coach.rejectTitle', { count }),
      message: t('gyms.coach.rejectMessage'),
      confirmLabel: t('common.actions.reject'),
      isDestructive: true,
    });
    if (isConfirmed) rejection.mutate({ ...ids, status: 'rejected' });
  }

  return {
    approve: {
      onPress: () => approval.mutate({ ...ids, status: 'verified' }),
      isLoading: approval.isPending,
      disabled: rejection.isPending,
    },
    reject: {
      onPress: confirmRejection,
      isLoading: rejection.isPending,
      disabled: approval.isPending,
    },
  };
}
