import type { Membership } from '@onetwo/domain/gyms/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/common/useFormat';
import { useMemberNames } from '../../../hooks/gyms/useMemberNames';
import { useMembershipDecision } from '../../../hooks/gyms/useMembershipDecision';
import { useMembershipApplication } from '../../../hooks/gyms/useMemberships';
import { Avatar } from '../../account/Avatar';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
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
            <Touchable
              role="checkbox"
              aria-checked={selection.isSelected}
              label={t('gyms.coach.select', { name })}
              onPress={selection.onToggle}
              style={styles.checkbox}
            >
              <Icon
                name={selection.isSelected ? 'check-box' : 'check-box-outline-blank'}
                color={selection.isSelected ? 'primaryText' : 'borderStrong'}
                size={24}
              />
            </Touchable>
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
  checkbox: { alignItems: 'flex-end', justifyContent: 'center' },
  note: {
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
