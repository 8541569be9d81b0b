import {
  countReporters,
  type ReportGroup,
  type TargetType,
} from '@onetwo/domain/moderation/report';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../../hooks/account/useProfile';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useReportedPostStatus } from '../../../hooks/moderation/useReportQueue';
import { MemberLabel } from '../../account/MemberLabel';
import { Card } from '../../common/Card';
import type { IconName } from '../../common/Icon';
import { IconTile } from '../../common/IconTile';
import { Pill } from '../../common/Pill';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { EvidenceView } from './EvidenceView';
import { ReportDecisionBar } from './ReportDecisionBar';
import { ReportReasonList } from './ReportReasonList';

const TARGET_ICONS: Record<TargetType, IconName> = {
  post: 'article',
  comment: 'chat-bubble-outline',
  user: 'person-outline',
  message: 'mail-outline',
};

interface ReportGroupCardProps {
  group: ReportGroup;
  isOverdue: boolean;
}

export function ReportGroupCard({ group, isOverdue }: ReportGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const styles = useStyles();
  const { target, reports } = group;
  const isHidden = useReportedPostStatus(target) === 'auto_hidden';
  const { data: owner } = useProfile(target.ownerId);
  const firstReportOfEachRevision = reports.filter(
    (report, index) => reports.findIndex(({ revision }) => revision === report.revision) === index,
  );

  return (
    <Card style={isOverdue && styles.overdueCard}>
      <Column gap="md">
        <Row gap="md" isWrapping>
          <IconTile
            icon={TARGET_ICONS[target.targetType]}
            tone={isOverdue ? 'danger' : 'warning'}
          />
          <View style={styles.heading}>
            <Text variant="subheading">{t(`moderation.targets.${target.targetType}`)}</Text>
            <Text variant="caption" color={isOverdue ? 'danger' : 'textSecondary'}>
              {t('moderation.queue.reporterCount', { count: countReporters(reports) })} ·{' '}
              {formatRelativeTime(group.createdAt)}
            </Text>
          </View>
          {isOverdue && <Pill tone="danger" icon="alarm" label={t('moderation.queue.overdue')} />}
          {isHidden && (
            <Pill tone="warning" icon="visibility-off" label={t('moderation.queue.autoHidden')} />
          )}
          {owner?.suspended && (
            <Pill tone="neutral" icon="person-off" label={t('moderation.queue.suspended')} />
          )}
        </Row>
        <MemberLabel userId={target.ownerId} showsAvatar isLink style={styles.owner} />
        {firstReportOfEachRevision.map(({ id }, index) => (
          <EvidenceView
            key={id}
            reportId={id}
            label={t(`moderation.queue.${index === 0 ? 'evidenceLabel' : 'editedEvidenceLabel'}`)}
          />
        ))}
        <ReportReasonList key={group.key} reports={reports} />
        <ReportDecisionBar target={target} isHidden={isHidden} owner={owner ?? null} />
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overdueCard: { borderColor: colors.danger, borderWidth: 1.5 },
  heading: { flexGrow: 1 },
  // The link's touch target is taller than its content.
  owner: { marginVertical: -spacing.sm },
}));
