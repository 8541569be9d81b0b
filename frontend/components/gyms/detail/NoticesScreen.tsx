import type { Gym } from '@onetwo/domain/gyms/gym';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useNotices } from '../../../hooks/gyms/useGymContent';
import { BackHeader } from '../../common/BackHeader';
import { QueryList } from '../../common/QueryList';
import { Screen } from '../../common/Screen';
import { NoticeCard } from '../NoticeCard';

export function NoticesScreen({ gym }: { gym: Gym }): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices(gym.id);

  return (
    <Screen header={<BackHeader title={t('gyms.notices.title')} subtitle={gym.name} />}>
      <QueryList
        query={notices}
        getKey={(notice) => notice.id}
        renderCard={(notice) => <NoticeCard notice={notice} />}
        emptyState={{
          icon: 'campaign',
          title: t('gyms.notices.emptyTitle'),
          message: t('gyms.notices.memberEmptyMessage'),
        }}
      />
    </Screen>
  );
}
