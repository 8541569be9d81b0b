import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import { fonts } from './components/theme/typography';
import type { Services } from './lib/ports';

// The root layout hides the splash screen when it first renders.
void preventAutoHideAsync();

const routes = require.context('./app');

export function App({ services }: { services: Services }): ReactElement {
  // The fonts load while the session is restored.
  const [areFontsLoaded, fontError] = useFonts(fonts);
  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && <ExpoRoot context={routes} />}
    </AppProviders>
  );
}
