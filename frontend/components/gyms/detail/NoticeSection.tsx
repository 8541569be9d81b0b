import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '../../../hooks/gyms/useGymContent';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { NoticeCard } from '../NoticeCard';
import { Section, SectionMessage } from './Section';

const PREVIEW_COUNT = 2;

export function NoticeSection({ gymId }: { gymId: string }): ReactElement {
  const { t } = useTranslation();
  const notices = useNotices(gymId, PREVIEW_COUNT);
  const openNotices = (): void => router.push(`/gyms/${gymId}/notices`);

  return (
    <Section
      title={t('gyms.notices.title')}
      onSeeAll={notices.data?.length ? openNotices : undefined}
    >
      <QueryView
        query={notices}
        skeleton={<ListSkeleton rowCount={1} variant="card" hasGutter={false} />}
      >
        {(items) =>
          items.length === 0 ? (
            <SectionMessage icon="campaign" message={t('gyms.notices.emptyTitle')} />
          ) : (
            items.map((notice) => (
              <NoticeCard key={notice.id} notice={notice} onPress={openNotices} />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
