import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  /** Shown when the data is null. */
  notFound?: ReactNode;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Renders a query's data, even if stale, or else the reason why there is none. */
export function QueryView<Data>({
  query,
  skeleton,
  notFound,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data === null) return notFound === undefined ? <NotFoundState /> : notFound;
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('ui.offline.title')}
        message={t('ui.offline.message')}
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}
