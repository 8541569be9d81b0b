import type { Gym } from '@onetwo/domain/gyms/gym';
import type { Membership } from '@onetwo/domain/gyms/membership';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { useMemberNames } from '../../../hooks/gyms/useMemberNames';
import { useMemberships } from '../../../hooks/gyms/useMemberships';
import { useSharedEntries } from '../../../hooks/gyms/useSharedEntries';
import { confirmAction, showActionSheet } from '../../../store/dialogStore';
import { IconButton } from '../../common/IconButton';
import { QueryGate } from '../../common/QueryGate';
import { QueryList } from '../../common/QueryList';
import { Column } from '../../common/Stack';
import { StaffScreen } from '../../common/StaffScreen';
import { EntryCard } from '../../training/EntryCard';
import { FeedbackList } from '../feedback/FeedbackList';

function MemberLog({ membership }: { membership: Membership }): ReactElement {
  const { gymId, userId } = membership;
  const { t } = useTranslation();
  const { name, nickname } = useMemberNames(membership);
  const entries = useSharedEntries(userId);
  const removeMember = useGymMutation('removeMember', t('gyms.coach.removed'));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('gyms.coach.removeTitle'),
      message: t('gyms.coach.removeMessage'),
      confirmLabel: t('gyms.coach.confirmRemoval'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeMember.mutate({ gymId, userId });
    router.dismissTo(`/gyms/${gymId}/coach`);
  }

  function showMemberActions(): void {
    showActionSheet({
      title: name,
      actions: [
        {
          icon: 'person-outline',
          label: t('gyms.coach.viewProfile'),
          onPress: () => router.push(`/members/${userId}`),
        },
        {
          icon: 'mail-outline',
          label: t('gyms.coach.message'),
          onPress: () => router.push(`/messages/${userId}`),
        },
        {
          icon: 'person-remove',
          label: t('gyms.coach.remove'),
          isDestructive: true,
          onPress: confirmRemoval,
        },
      ],
    });
  }

  return (
    <StaffScreen
      title={name}
      subtitle={nickname ?? t('gyms.coach.memberLog')}
      headerActions={
        <IconButton
          icon="more-horiz"
          color="onBand"
          label={t('common.actions.more')}
          onPress={showMemberActions}
        />
      }
    >
      <QueryList
        query={entries}
        paging={entries}
        onRefresh={entries.refetch}
        gap="xxl"
        getKey={(entry) => entry.id}
        renderCard={(entry) => (
          <Column gap="sm">
            <EntryCard entry={entry} />
            <FeedbackList entryId={entry.id} ownerId={userId} />
          </Column>
        )}
        emptyState={{
          icon: 'fitness-center',
          title: t('gyms.coach.nothingShared'),
          message: t('gyms.coach.noEntriesMessage'),
        }}
      />
    </StaffScreen>
  );
}

/** Follows the live roster, so the log closes as soon as the member leaves the gym. */
export function MemberLogScreen({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams();
  const memberships = useMemberships(gym.id, 'verified');
  const membership =
    memberships.data && (memberships.data.find((item) => item.userId === userId) ?? null);

  return (
    <QueryGate
      title={t('gyms.coach.memberLog')}
      query={{ ...memberships, data: membership }}
      notFoundMessage={t('gyms.coach.notMember')}
    >
      {(item) => <MemberLog membership={item} />}
    </QueryGate>
  );
}
