import { reportTargetSchema, type ReportTarget } from '@onetwo/domain/moderation/report';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useOwnReportStatus } from '../../hooks/moderation/useReport';
import { goBack } from '../../lib/navigation';
import { BackHeader } from '../common/BackHeader';
import { EmptyState } from '../common/EmptyState';
import { ListSkeleton } from '../common/ListSkeleton';
import { MemberGate } from '../common/MemberGate';
import { NotFoundState } from '../common/NotFoundState';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ReportFormScreen } from './ReportFormScreen';

function MemberReportScreen({ uid, target }: { uid: string; target: ReportTarget }): ReactElement {
  const { t } = useTranslation();
  const statusQuery = useOwnReportStatus(uid, target);
  const title = t(`moderation.report.titles.${target.targetType}`);
  if (statusQuery.data === 'none')
    return <ReportFormScreen title={title} uid={uid} target={target} />;
  return (
    <Screen header={<BackHeader title={title} isClose />}>
      <QueryView query={statusQuery} skeleton={<ListSkeleton rowCount={6} variant="row" />}>
        {(status) => (
          <EmptyState
            icon="task-alt"
            title={t('moderation.report.alreadyReportedTitle')}
            message={t(
              `moderation.report.${status === 'open' ? 'alreadyOpen' : 'alreadyResolved'}`,
            )}
            action={{ label: t('common.actions.done'), onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { revision = '0', ...params } = useLocalSearchParams();
  const { data: target } = reportTargetSchema.safeParse({
    parentId: null,
    ownerId: null,
    ...params,
    revision: Number(revision),
  });
  const title = t('moderation.report.action');
  if (!target) {
    return (
      <Screen header={<BackHeader title={title} isClose />}>
        <NotFoundState />
      </Screen>
    );
  }
  return (
    <MemberGate title={title}>
      {(uid) => <MemberReportScreen uid={uid} target={target} />}
    </MemberGate>
  );
}
