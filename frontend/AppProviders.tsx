import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAccountCache } from './hooks/account/useAccountCache';
import { useSessionRestore } from './hooks/account/useSessionRestore';
import { useSessionSync } from './hooks/account/useSessionSync';
import { useSettingsSync } from './hooks/account/useSettingsSync';
import { useIsFirstFrame } from './hooks/common/useIsFirstFrame';
import { QueryPersisterContext } from './hooks/common/useQueryPersister';
import { ServicesContext } from './hooks/common/useServices';
import type { Services } from './lib/ports';
import { createQueryClient } from './lib/queryClient';
import { showErrorToast } from './store/toastStore';

function AccountSync(): null {
  useSessionSync();
  useSettingsSync();
  return null;
}

/**
 * The first frame shows only what was restored. Loading Firebase would delay it, so queries,
 * listeners and synchronization start afterwards.
 */
function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  const isFirstFrame = useIsFirstFrame();
  return (
    <QueryPersisterContext value={useAccountCache()}>
      {!isFirstFrame && <AccountSync />}
      <IsRestoringProvider value={isFirstFrame}>{children}</IsRestoringProvider>
    </QueryPersisterContext>
  );
}

/** Renders nothing, under the splash screen, until the last session is restored. */
function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  return useSessionRestore() ? <AccountProvider>{children}</AccountProvider> : null;
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(showErrorToast));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>{children}</SessionProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
