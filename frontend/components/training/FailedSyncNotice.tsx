import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useRetryFailedChanges } from '../../hooks/training/useEntryMutations';
import { Notice } from '../common/Notice';

export function FailedSyncNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const retry = useRetryFailedChanges();
  return (
    <Notice
      tone="danger"
      icon="sync-problem"
      message={message}
      action={{ label: t('common.actions.retry'), onPress: () => retry.mutate() }}
    />
  );
}
