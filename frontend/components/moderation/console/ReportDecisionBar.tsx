import type { Profile } from '@onetwo/domain/account/profile';
import { getTargetRoute, type Target } from '@onetwo/domain/moderation/report';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useOperatorAction } from '../../../hooks/moderation/useOperatorAction';
import { showActionSheet, type SheetAction } from '../../../store/dialogStore';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Stack';

interface ReportDecisionBarProps {
  target: Target;
  isHidden: boolean;
  /** Null if the account has been deleted. */
  owner: Profile | null;
}

export function ReportDecisionBar({
  target,
  isHidden,
  owner,
}: ReportDecisionBarProps): ReactElement {
  const { t } = useTranslation();
  const { requestAction, pendingType } = useOperatorAction(target);
  const isMemberReport = target.targetType === 'user';
  const acceptingType = isHidden ? 'restore' : 'dismiss';
  const sanctionType = isMemberReport && owner ? 'suspend' : 'remove';

  const secondaryActions: SheetAction[] = [];
  const route = getTargetRoute(target);
  if (route !== null) {
    secondaryActions.push({
      label: t('moderation.queue.openTarget'),
      icon: 'open-in-new',
      onPress: () => router.push(route as Href),
    });
  }
  if (owner && isMemberReport) {
    secondaryActions.push({
      label: t('moderation.actions.clearProfile'),
      icon: 'hide-image',
      isDestructive: true,
      onPress: () => requestAction('remove'),
    });
  } else if (owner) {
    const type = owner.suspended ? 'reinstate' : 'suspend';
    secondaryActions.push({
      label: t(`moderation.actions.${type}.label`),
      icon: owner.suspended ? 'how-to-reg' : 'person-off',
      isDestructive: !owner.suspended,
      onPress: () => requestAction(type),
    });
  }

  return (
    <Row gap="sm">
      {([acceptingType, sanctionType] as const).map((type) => (
        <Button
          key={type}
          label={t(`moderation.actions.${type}.label`)}
          variant={type === sanctionType ? 'danger' : 'secondary'}
          isLoading={pendingType === type}
          disabled={pendingType !== null}
          onPress={() => requestAction(type)}
          style={styles.button}
        />
      ))}
      {secondaryActions.length > 0 && (
        <IconButton
          icon="more-horiz"
          label={t('common.actions.more')}
          disabled={pendingType !== null}
          onPress={() => showActionSheet({ actions: secondaryActions })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
