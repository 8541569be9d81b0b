import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import type { Services } from './lib/ports';

// The root layout hides the splash screen when it first renders.
void preventAutoHideAsync();

const routes = require.context('./app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
