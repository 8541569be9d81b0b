import { createDeviceServices } from '@onetwo/frontend/lib/adapters/deviceServices';
import { createSecurePersistence } from '@onetwo/frontend/lib/adapters/secureStorage';
import { keepFirestoreConnected } from '@onetwo/frontend/lib/firestoreReconnection';
import type { Services } from '@onetwo/frontend/lib/ports';
import Constants from 'expo-constants';
import { getPortsForAppPort } from '../environment/ports';
import { createEmulatorServices } from './emulatorServices';
import { testAccountAuthorizer } from './TestAccountPicker';

/** The emulators run on the computer that serves the bundle. */
export function createPhoneServices(): Services {
  const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  const emulatorServices = createEmulatorServices({
    host: hostname,
    ports: getPortsForAppPort(Number(port)),
    persistence: createSecurePersistence(),
  });
  keepFirestoreConnected(emulatorServices.firestore);
  return {
    ...createDeviceServices(),
    ...emulatorServices,
    providerAuthorizer: testAccountAuthorizer,
  };
}
