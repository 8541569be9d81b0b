import { FILTER_REPORTER_ID, type Report } from '@onetwo/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { useProfile } from '../../../hooks/account/useProfile';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Button } from '../../common/Button';
import { Divider } from '../../common/Divider';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';

const COLLAPSED_REPORT_COUNT = 3;

function ReportReasonRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const isFromFilter = report.reporterId === FILTER_REPORTER_ID;
  const { data: reporter } = useProfile(isFromFilter ? null : report.reporterId);
  return (
    <Column gap="xxs">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="label" color={report.reason === 'childSafety' ? 'danger' : 'text'}>
          {t(`moderation.reasons.${report.reason}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isFromFilter ? t('moderation.queue.contentFilter') : reporter?.nickname}
        </Text>
      </Row>
      {report.note !== '' && (
        <Text variant="bodySmall" color="textSecondary">
          {report.note}
        </Text>
      )}
    </Column>
  );
}

export function ReportReasonList({ reports }: { reports: Report[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // A report about a minor's safety is never collapsed.
  const visibleReports = reports.filter(
    ({ reason }, index) => isExpanded || index < COLLAPSED_REPORT_COUNT || reason === 'childSafety',
  );
  const collapsedCount = reports.length - visibleReports.length;
  return (
    <Column gap="sm">
      <Divider />
      {visibleReports.map((report) => (
        <ReportReasonRow key={report.id} report={report} />
      ))}
      {collapsedCount > 0 && (
        <Button
          variant="ghost"
          size="small"
          label={t('moderation.queue.moreReports', { count: collapsedCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
