import type { Membership } from '@onetwo/domain/gyms/membership';
import type { ReactElement } from 'react';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useMemberNames } from '../../../hooks/gyms/useMemberNames';
import { useMembershipDecision } from '../../../hooks/gyms/useMembershipDecision';
import { useMembershipApplication } from '../../../hooks/gyms/useMemberships';
import { Avatar } from '../../account/Avatar';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Checkbox } from '../../common/Checkbox';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { ButtonPair } from '../ButtonPair';

interface RequestCardProps {
  membership: Membership;
  /** Omitted when there is nothing to decide together with this request. */
  selection?: { isSelected: boolean; onToggle: () => void };
}

/** A pending request with its two decisions, or a rejected one that can still be approved. */
export function RequestCard({ membership, selection }: RequestCardProps): ReactElement {
  const { gymId, userId, status, createdAt } = membership;
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const styles = useStyles();
  const { name, nickname } = useMemberNames(membership);
  const { data: application } = useMembershipApplication(membership);
  const { approve, reject } = useMembershipDecision({ gymId, userIds: [userId] });
  const secondName = application === null ? t('gyms.coach.noRealName') : nickname;

  return (
    <Card style={selection?.isSelected && styles.selected}>
      <Column gap="md">
        <Row gap="md">
          <Avatar userId={userId} size={44} />
          <Column style={styles.names}>
            <Text variant="subheading">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {[secondName, formatRelativeTime(createdAt)].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          {selection && (
            <Checkbox
              isLabelHidden
              label={t('gyms.coach.select', { name })}
              isChecked={selection.isSelected}
              onChange={selection.onToggle}
              style={styles.checkbox}
            />
          )}
        </Row>
        {application?.note ? (
          <Text variant="bodySmall" style={styles.note}>
            {application.note}
          </Text>
        ) : null}
        {status === 'rejected' ? (
          <Button
            size="small"
            variant="tonal"
            icon="undo"
            label={t('gyms.coach.reverse')}
            {...approve}
          />
        ) : (
          <ButtonPair
            left={{
              variant: 'danger',
              icon: 'close',
              label: t('common.actions.reject'),
              ...reject,
            }}
            right={{ icon: 'check', label: t('common.actions.approve'), ...approve }}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selected: { borderColor: colors.primary },
  names: { flex: 1 },
  checkbox: { justifyContent: 'flex-end' },
  note: {
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
