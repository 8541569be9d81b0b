import path from 'node:path';
import { AppProviders } from '@onetwo/frontend/AppProviders';
import type { Services } from '@onetwo/frontend/lib/ports';
import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { prepareSession } from '../../client/prepareSession';
import { ROOT_DIRECTORY } from '../../environment/paths';
import { createDevice, stopServices, type Device } from './device';
import { resetStores } from './stores';

const ROUTES_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/app');
const routes = getMockContext(ROUTES_DIRECTORY);
// With a cold cache, transforming the routes takes longer than the first test's timeout.
for (const routePath of routes.keys()) routes(routePath);

interface LaunchOptions {
  /** The route to open. */
  url?: string;
  /** The member to sign in as, or `guest` past onboarding. Omit it to keep the device's state. */
  login?: string;
  device?: Device;
  isOnline?: boolean;
  /** Replaces adapters, such as a `mediaStore` that fails. */
  overrideServices?: (services: Services) => Partial<Services>;
}

export async function setOnline({ firestore }: Services, isOnline: boolean) {
  await (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
  await act(async () => onlineManager.setOnline(isOnline));
}

/** Renders the real routes, in English, against the emulators. */
export async function launchApp({
  url = '/',
  login,
  device = createDevice(),
  isOnline = true,
  overrideServices,
}: LaunchOptions = {}) {
  const services = await device.startServices();
  if (login) await prepareSession(services, login);
  await setOnline(services, isOnline);
  Object.assign(services, overrideServices?.(services));

  const view = renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // renderRouter installs fake timers, under which Firebase never connects.
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());

  return {
    device,
    services,
    getPathname: view.getPathname,
    /** Kills the app. Launch it again with the same `device`. */
    async killApp() {
      view.unmount();
      await stopServices(services);
      resetStores();
    },
  };
}
