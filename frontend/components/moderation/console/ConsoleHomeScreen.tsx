import { groupReports, isOverdue } from '@onetwo/domain/moderation/report';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '../../../hooks/common/useNow';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useGymQueueCounts } from '../../../hooks/gyms/useGymQueueCounts';
import { useContactQueue } from '../../../hooks/moderation/useContactRequests';
import { useOpenReports } from '../../../hooks/moderation/useReportQueue';
import { getErrorMessage } from '../../../lib/errors';
import { CountBadge } from '../../common/CountBadge';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Screen } from '../../common/Screen';
import { Row } from '../../common/Stack';
import { StaffHeader } from '../../common/StaffHeader';
import { StatTile } from '../../common/StatTile';

const UNKNOWN_COUNT = '–';

function renderCount(count: number | undefined): ReactElement | undefined {
  return count ? <CountBadge count={count} /> : undefined;
}

export function ConsoleHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const reportsQuery = useOpenReports();
  const contactsQuery = useContactQueue('open');
  const gymCountsQuery = useGymQueueCounts();
  const queries = [reportsQuery, contactsQuery, gymCountsQuery];
  const error = queries.find((query) => query.isError)?.error;

  const reportGroups = reportsQuery.data && groupReports(reportsQuery.data);
  const overdueCount = reportGroups?.filter((group) => isOverdue(group, now)).length;
  const contactCount = contactsQuery.data?.length;

  const refreshCounts = () => Promise.all(queries.map((query) => query.refetch()));
  const openReports = () => router.push('/operator/reports');
  const openContacts = () => router.push('/operator/contacts');

  return (
    <Screen
      isScrollable
      onRefresh={refreshCounts}
      header={
        <StaffHeader
          title={t('moderation.console.title')}
          subtitle={t('moderation.console.subtitle')}
        />
      }
    >
      <Row gap="sm" style={{ alignItems: 'stretch' }}>
        <StatTile
          icon="flag"
          tone="warning"
          label={t('moderation.console.openReports')}
          value={reportGroups?.length ?? UNKNOWN_COUNT}
          onPress={openReports}
        />
        <StatTile
          icon="alarm"
          tone={overdueCount ? 'danger' : 'neutral'}
          label={t('moderation.console.overdueReports')}
          value={overdueCount ?? UNKNOWN_COUNT}
          onPress={openReports}
        />
        <StatTile
          icon="support-agent"
          tone="info"
          label={t('moderation.console.openContacts')}
          value={contactCount ?? UNKNOWN_COUNT}
          onPress={openContacts}
        />
      </Row>
      {error ? (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common.actions.retry'), onPress: refreshCounts }}
        />
      ) : null}
      {overdueCount ? (
        <Notice
          tone="danger"
          icon="alarm"
          message={t('moderation.console.overdueNotice', { count: overdueCount })}
          action={{ label: t('moderation.console.reviewNow'), onPress: openReports }}
        />
      ) : null}
      <ListGroup title={t('moderation.console.safetyGroup')}>
        <ListRow
          icon="flag"
          tone="warning"
          title={t('moderation.queue.title')}
          subtitle={t('moderation.console.reportsHint')}
          trailing={renderCount(reportGroups?.length)}
          onPress={openReports}
        />
        <ListRow
          icon="support-agent"
          tone="info"
          title={t('moderation.inbox.title')}
          subtitle={t('moderation.console.contactsHint')}
          trailing={renderCount(contactCount)}
          onPress={openContacts}
        />
      </ListGroup>
      <ListGroup title={t('moderation.console.dataGroup')}>
        <ListRow
          icon="verified"
          tone="primary"
          title={t('moderation.console.coaches')}
          subtitle={t('moderation.console.coachesHint')}
          trailing={renderCount(gymCountsQuery.data?.coachApplicationCount)}
          onPress={() => router.push('/operator/coaches')}
        />
        <ListRow
          icon="sports-mma"
          tone="primary"
          title={t('moderation.console.gyms')}
          subtitle={t('moderation.console.gymsHint')}
          trailing={renderCount(gymCountsQuery.data?.gymRequestCount)}
          onPress={() => router.push('/operator/gyms')}
        />
        <ListRow
          icon="emoji-events"
          tone="primary"
          title={t('moderation.console.tournaments')}
          subtitle={t('moderation.console.tournamentsHint')}
          onPress={() => router.push('/operator/tournaments')}
        />
      </ListGroup>
      <ListGroup title={t('moderation.console.recordsGroup')}>
        <ListRow
          icon="history"
          tone="neutral"
          title={t('moderation.log.title')}
          onPress={() => router.push('/operator/actions')}
        />
        <ListRow
          icon="person-off"
          tone="neutral"
          title={t('moderation.suspensions.title')}
          onPress={() => router.push('/operator/suspensions')}
        />
      </ListGroup>
    </Screen>
  );
}
