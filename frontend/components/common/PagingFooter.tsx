import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';

export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage: () => unknown;
}

/** Its button covers a failed page, and a page too short to scroll to its end. */
export function PagingFooter({ paging }: { paging: Paging }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (paging.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('ui.loading')}
        color={colors.primaryText}
        style={styles.footer}
      />
    );
  }
  if (!paging.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      label={t(paging.isFetchNextPageError ? 'ui.retryPage' : 'ui.loadMore')}
      onPress={() => void paging.fetchNextPage()}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { minHeight: 48, marginVertical: spacing.sm } });
