import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import type { SyncStatus } from '../../services/training/records';
import { Pill } from '../common/Pill';

export function SyncPill({ status }: { status: SyncStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'synced') return null;
  return status === 'pending' ? (
    <Pill label={t('training.sync.pending')} tone="warning" icon="cloud-queue" />
  ) : (
    <Pill label={t('training.sync.failed')} tone="danger" icon="sync-problem" />
  );
}
