import { groupReports, isOverdue } from '@onetwo/domain/moderation/report';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '../../../hooks/common/useNow';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOpenReports } from '../../../hooks/moderation/useReportQueue';
import { IconButton } from '../../common/IconButton';
import { QueryList } from '../../common/QueryList';
import { StaffScreen } from '../../common/StaffScreen';
import { ReportGroupCard } from './ReportGroupCard';

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const reportsQuery = useOpenReports();
  return (
    <StaffScreen
      title={t('moderation.queue.title')}
      subtitle={t('moderation.queue.subtitle')}
      headerActions={
        <IconButton
          icon="history"
          color="onBand"
          label={t('moderation.log.title')}
          onPress={() => router.push('/operator/actions')}
        />
      }
    >
      <QueryList
        query={{ ...reportsQuery, data: reportsQuery.data && groupReports(reportsQuery.data) }}
        getKey={({ key }) => key}
        renderCard={(item) => <ReportGroupCard group={item} isOverdue={isOverdue(item, now)} />}
        emptyState={{
          icon: 'task-alt',
          title: t('moderation.queue.emptyTitle'),
          message: t('moderation.queue.emptyMessage'),
        }}
      />
    </StaffScreen>
  );
}
