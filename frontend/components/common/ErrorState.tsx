import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { getErrorMessage } from '../../lib/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('ui.loadFailed')}
      message={getErrorMessage(error, t)}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
