import type { Gym } from '@onetwo/domain/gyms/gym';
import type { Notice } from '@onetwo/domain/gyms/notice';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useNotices } from '../../../hooks/gyms/useGymContent';
import { useGymMutation } from '../../../hooks/gyms/useGymMutation';
import { confirmDeletion, showActionSheet } from '../../../store/dialogStore';
import { FloatingButton } from '../../common/FloatingButton';
import { IconButton } from '../../common/IconButton';
import { QueryList } from '../../common/QueryList';
import { NoticeCard } from '../NoticeCard';

export function NoticeManager({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices(gym.id);
  const saveNotice = useGymMutation('saveNotice', t('gyms.notices.saved'));
  const deleteNotice = useGymMutation('deleteNotice', t('gyms.notices.deleted'));

  async function handleDelete(notice: Notice): Promise<void> {
    const isConfirmed = await confirmDeletion(t('gyms.notices.deleteTitle'), notice.title);
    if (isConfirmed) deleteNotice.mutate({ gymId: gym.id, noticeId: notice.id });
  }

  function showNoticeActions(notice: Notice): void {
    const { id: noticeId, title, body, isPinned } = notice;
    showActionSheet({
      title,
      actions: [
        {
          icon: 'edit',
          label: t('common.actions.edit'),
          onPress: () => router.push(`/gyms/${gym.id}/coach/notice?noticeId=${noticeId}`),
        },
        {
          icon: 'push-pin',
          label: t(isPinned ? 'gyms.notices.unpin' : 'gyms.notices.pin'),
          onPress: () =>
            saveNotice.mutate({
              gymId: gym.id,
              noticeId,
              content: { title, body, isPinned: !isPinned },
            }),
        },
        {
          icon: 'delete-outline',
          label: t('common.actions.delete'),
          isDestructive: true,
          onPress: () => handleDelete(notice),
        },
      ],
    });
  }

  return (
    <>
      <QueryList
        query={notices}
        hasFloatingButton
        getKey={(notice) => notice.id}
        renderCard={(notice) => (
          <NoticeCard
            notice={notice}
            trailing={
              <IconButton
                icon="more-horiz"
                label={t('gyms.notices.manage', { title: notice.title })}
                onPress={() => showNoticeActions(notice)}
              />
            }
          />
        )}
        emptyState={{
          icon: 'campaign',
          title: t('gyms.notices.emptyTitle'),
          message: t('gyms.notices.emptyMessage'),
        }}
      />
      <FloatingButton
        showsLabel
        icon="edit"
        label={t('gyms.notices.write')}
        onPress={() => router.push(`/gyms/${gym.id}/coach/notice`)}
      />
    </>
  );
}
