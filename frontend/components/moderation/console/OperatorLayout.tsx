import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useHasRole } from '../../../hooks/account/useSession';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { goBack } from '../../../lib/navigation';
import { BackHeader } from '../../common/BackHeader';
import { EmptyState } from '../../common/EmptyState';
import { Screen } from '../../common/Screen';

/** Mounts operator routes only for an operator. Rules and callables check the role again. */
export function OperatorLayout(): ReactElement {
  const { t } = useTranslation();
  if (useHasRole('operator')) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <Screen header={<BackHeader title={t('moderation.console.title')} />}>
      <EmptyState
        icon="lock-outline"
        title={t('moderation.console.forbiddenTitle')}
        message={t('moderation.console.forbiddenMessage')}
        action={{ label: t('common.actions.back'), onPress: goBack }}
      />
    </Screen>
  );
}
