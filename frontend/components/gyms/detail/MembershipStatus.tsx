import type { Gym } from '@onetwo/domain/gyms/gym';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { useOwnMembership } from '../../../hooks/gyms/useMemberships';
import { confirmAction } from '../../../store/dialogStore';
import { Notice } from '../../common/Notice';
import { Column } from '../../common/Stack';
import { ButtonPair } from '../ButtonPair';

export function MembershipStatus({ gym }: { gym: Gym }): ReactElement | null {
  const { t } = useTranslation();
  const { data: membership } = useOwnMembership(gym.id);
  const leaveGym = useGymMutation('leaveGym', t('gyms.membership.cancelled'));

  async function cancelRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('gyms.membership.cancelTitle'),
      confirmLabel: t('gyms.membership.cancel'),
      cancelLabel: t('gyms.membership.keep'),
      isDestructive: true,
    });
    if (isConfirmed) leaveGym.mutate({ gymId: gym.id });
  }

  switch (membership?.status) {
    case undefined:
      return null;
    case 'verified':
      return (
        <Notice
          tone="primary"
          icon="verified"
          title={t('gyms.membership.verifiedTitle')}
          message={t('gyms.membership.verified')}
        />
      );
    case 'rejected':
      return (
        <Notice
          tone="danger"
          title={t('gyms.membership.rejectedTitle')}
          message={t('gyms.membership.rejected')}
        />
      );
    case 'pending':
      return (
        <Column gap="sm">
          <Notice
            tone="warning"
            icon="hourglass-top"
            title={t('gyms.membership.pendingTitle')}
            message={t(
              gym.coachIds.length > 0 ? 'gyms.membership.sharing' : 'gyms.membership.noCoach',
            )}
          />
          <ButtonPair
            left={{
              variant: 'secondary',
              label: t('gyms.membership.edit'),
              onPress: () => router.push(`/gyms/${gym.id}/join`),
            }}
            right={{
              variant: 'secondary',
              label: t('gyms.membership.cancel'),
              isLoading: leaveGym.isPending,
              onPress: cancelRequest,
            }}
          />
        </Column>
      );
  }
}
