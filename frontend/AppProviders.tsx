import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAccountCache } from './hooks/account/useAccountCache';
import { useSessionRestore } from './hooks/account/useSessionRestore';
import { QueryPersisterContext } from './hooks/common/useQueryPersister';
import { ServicesContext } from './hooks/common/useServices';
import type { Services } from './lib/ports';
import { createQueryClient } from './lib/queryClient';
import { showErrorToast } from './store/toastStore';

function AccountProvider({ children }: { children: ReactNode }): ReactElement {
  return <QueryPersisterContext value={useAccountCache()}>{children}</QueryPersisterContext>;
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
