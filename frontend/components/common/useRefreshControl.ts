import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { showErrorToast } from '../../store/toastStore';
import { useTheme } from '../theme/useTheme';

/** Returns the props of a `RefreshControl` that spins until `refresh` settles. */
export function useRefreshControl(
  refresh: (() => Promise<unknown>) | undefined,
): RefreshControlProps | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  return {
    // An offline refetch stays pending until the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh()
        .catch(showErrorToast)
        .then(() => setIsRefreshing(false));
    },
    tintColor: colors.primaryText,
    colors: [colors.primaryText],
    progressBackgroundColor: colors.surface,
  };
}
