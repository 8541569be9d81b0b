import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { spacing } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';

/** Data from SQLite arrives within this time, so its screen shows no flash of a skeleton. */
const SKELETON_DELAY_MS = 200;

function DelayedSkeleton({ children }: { children: ReactNode }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsShown(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isShown ? children : <View aria-busy style={styles.placeholder} />;
}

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
  return <DelayedSkeleton>{skeleton}</DelayedSkeleton>;
}

const styles = StyleSheet.create({ placeholder: { height: spacing.xxl } });
