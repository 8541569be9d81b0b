import { groupReports, isOverdue } from '@onetwo/domain/moderation/report';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/common/useNow';
import { useOpenReports } from '../../../hooks/moderation/useReportQueue';
import { EmptyState } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { StaffHeader } from '../../common/StaffHeader';
import { CardList } from '../CardList';
import { ReportGroupCard } from './ReportGroupCard';

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const reportsQuery = useOpenReports();
  return (
    <Screen
      header={
        <StaffHeader title={t('moderation.queue.title')} subtitle={t('moderation.queue.subtitle')}>
          <IconButton
            icon="history"
            color="onBand"
            label={t('moderation.log.title')}
            onPress={() => router.push('/operator/actions')}
          />
        </StaffHeader>
      }
    >
      <QueryView query={reportsQuery} skeleton={<ListSkeleton rowCount={3} variant="card" />}>
        {(reports) => (
          <CardList
            data={groupReports(reports)}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => (
              <ReportGroupCard group={item} isOverdue={isOverdue(item, now)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="task-alt"
                title={t('moderation.queue.emptyTitle')}
                message={t('moderation.queue.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
