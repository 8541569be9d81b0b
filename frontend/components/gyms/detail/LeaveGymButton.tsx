import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { useOwnMembership } from '../../../hooks/gyms/useMemberships';
import { confirmAction } from '../../../store/dialogStore';
import { Button } from '../../common/Button';

/** Renders nothing unless the member is verified at `gym`. */
export function LeaveGymButton({ gym }: { gym: Gym }): ReactElement | null {
  const { t } = useTranslation();
  const { data: membership } = useOwnMembership(gym.id);
  const leaveGym = useGymMutation('leaveGym', t('gyms.membership.left'));
  if (membership?.status !== 'verified') return null;

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('gyms.membership.leaveTitle', { name: gym.name }),
      message: t('gyms.membership.leaveMessage'),
      confirmLabel: t('gyms.membership.confirmLeaving'),
      isDestructive: true,
    });
    if (isConfirmed) leaveGym.mutate({ gymId: gym.id });
  }

  return (
    <Button
      variant="danger"
      icon="logout"
      label={t('gyms.membership.leave')}
      isLoading={leaveGym.isPending}
      onPress={confirmLeaving}
    />
  );
}
