import { isRestorable } from '@onetwo/domain/moderation/moderationAction';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useActionLog } from '../../../hooks/moderation/useReportQueue';
import { QueryList } from '../../common/QueryList';
import { StaffScreen } from '../../common/StaffScreen';
import { ActionLogCard } from './ActionLogCard';

export function ActionLogScreen(): ReactElement {
  const { t } = useTranslation();
  const logQuery = useActionLog();
  return (
    <StaffScreen title={t('moderation.log.title')} subtitle={t('moderation.log.subtitle')}>
      <QueryList
        query={logQuery}
        paging={logQuery}
        onRefresh={logQuery.refetch}
        getKey={({ id }) => id}
        renderCard={(item) => (
          <ActionLogCard action={item} canRestore={isRestorable(item, logQuery.data ?? [])} />
        )}
        emptyState={{
          icon: 'history',
          title: t('moderation.log.emptyTitle'),
          message: t('moderation.log.emptyMessage'),
        }}
      />
    </StaffScreen>
  );
}
