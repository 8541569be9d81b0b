import { isRestorable } from '@onetwo/domain/moderation/moderationAction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionLog } from '../../../hooks/moderation/useReportQueue';
import { EmptyState } from '../../common/EmptyState';
import { ListSkeleton } from '../../common/ListSkeleton';
import { QueryView } from '../../common/QueryView';
import { Screen } from '../../common/Screen';
import { StaffHeader } from '../../common/StaffHeader';
import { CardList } from '../CardList';
import { ActionLogCard } from './ActionLogCard';

export function ActionLogScreen(): ReactElement {
  const { t } = useTranslation();
  const logQuery = useActionLog();
  return (
    <Screen
      header={
        <StaffHeader title={t('moderation.log.title')} subtitle={t('moderation.log.subtitle')} />
      }
    >
      <QueryView query={logQuery} skeleton={<ListSkeleton rowCount={5} variant="card" />}>
        {(actions) => (
          <CardList
            data={actions}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ActionLogCard action={item} canRestore={isRestorable(item, actions)} />
            )}
            paging={logQuery}
            onRefresh={logQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="history"
                title={t('moderation.log.emptyTitle')}
                message={t('moderation.log.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
