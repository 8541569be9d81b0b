import { createDeviceServices } from '@onetwo/frontend/lib/adapters/deviceServices';
import { createSecurePersistence } from '@onetwo/frontend/lib/adapters/secureStorage';
import { createLazyClients } from '@onetwo/frontend/lib/firebase';
import { keepFirestoreConnected } from '@onetwo/frontend/lib/firestoreReconnection';
import type { Services } from '@onetwo/frontend/lib/ports';
import Constants from 'expo-constants';
import { getPortsForAppPort } from '../environment/ports';
import { createEmulatorClients, createEmulatorMediaStore } from './emulatorServices';
import { testAccountAuthorizer } from './TestAccountPicker';

/** The emulators run on the computer that serves the bundle. */
export function createPhoneServices(): Services {
  const { hostname: host, port } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const ports = getPortsForAppPort(Number(port));
  const lazyClients = createLazyClients(() => {
    const clients = createEmulatorClients({ host, ports, persistence: createSecurePersistence() });
    keepFirestoreConnected(clients.firestore);
    return clients;
  });
  return Object.assign(lazyClients, {
    ...createDeviceServices(),
    mediaStore: createEmulatorMediaStore(lazyClients, host, ports),
    providerAuthorizer: testAccountAuthorizer,
  });
}
