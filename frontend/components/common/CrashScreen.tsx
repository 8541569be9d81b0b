import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { logError } from '../../lib/logError';
import { ThemeProvider } from '../theme/ThemeProvider';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces the app after an error in rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    hideSplashScreen();
    logError('Rendering failed', error);
  }, [error]);

  return (
    <ThemeProvider>
      <Screen>
        <EmptyState
          icon="sports-mma"
          tone="danger"
          title={t('ui.crash.title')}
          message={t('ui.crash.message')}
          action={{ label: t('common.actions.retry'), onPress: () => void retry() }}
        />
      </Screen>
    </ThemeProvider>
  );
}
