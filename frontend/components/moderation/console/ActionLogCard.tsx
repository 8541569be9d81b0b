import type {
  ModerationAction,
  ModerationActionType,
} from '@onetwo/domain/moderation/moderationAction';
import { targetSchema, type Target } from '@onetwo/domain/moderation/report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../hooks/account/useProfile';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOperatorAction } from '../../../hooks/moderation/useOperatorAction';
import { MemberLabel } from '../../account/MemberLabel';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import type { IconName } from '../../common/Icon';
import { IconTile } from '../../common/IconTile';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

const ACTION_APPEARANCES: Record<ModerationActionType, { icon: IconName; tone: Tone }> = {
  remove: { icon: 'delete-outline', tone: 'danger' },
  restore: { icon: 'restore', tone: 'primary' },
  dismiss: { icon: 'done', tone: 'neutral' },
  suspend: { icon: 'person-off', tone: 'danger' },
  reinstate: { icon: 'how-to-reg', tone: 'primary' },
};

function RestoreButton({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation();
  const { requestAction, pendingType } = useOperatorAction(target);
  return (
    <Button
      variant="secondary"
      size="small"
      icon="restore"
      label={t('moderation.actions.restore.label')}
      isLoading={pendingType !== null}
      onPress={() => requestAction('restore')}
      style={styles.restoreButton}
    />
  );
}

interface ActionLogCardProps {
  action: ModerationAction;
  canRestore: boolean;
}

export function ActionLogCard({ action, canRestore }: ActionLogCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { data: operator } = useProfile(action.operatorId);
  const isAboutAccount = action.type === 'suspend' || action.type === 'reinstate';
  const details = [
    formatDateTime(action.createdAt),
    operator?.nickname,
    action.reportCount > 0 && t('moderation.log.reportCount', { count: action.reportCount }),
  ];
  return (
    <Card>
      <Row gap="md" style={styles.row}>
        <IconTile {...ACTION_APPEARANCES[action.type]} />
        <Column gap="xs" style={styles.content}>
          <Text variant="subheading">
            {t(`moderation.targets.${isAboutAccount ? 'user' : action.targetType}`)} ·{' '}
            {t(`moderation.actions.${action.type}.done`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {action.subject !== '' && (
            <Text variant="bodySmall" numberOfLines={2}>
              {action.subject}
            </Text>
          )}
          <MemberLabel userId={action.ownerId} showsAvatar />
          {canRestore && <RestoreButton target={targetSchema.parse(action)} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  content: { flex: 1 },
  restoreButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
