import { sqlDriver } from '@onetwo/frontend/lib/adapters/sqlDriver';
import { createDatabases } from '@onetwo/frontend/lib/database/databases';
import { createLazyClients } from '@onetwo/frontend/lib/firebase';
import type { Services } from '@onetwo/frontend/lib/ports';
import { browserLocalPersistence } from 'firebase/auth';
import { getPortsForAppPort, LOOPBACK_HOST } from '../../environment/ports';
import { createFakeNotifier } from '../../fakes/notifier';
import { createEmulatorClients, createEmulatorMediaStore } from '../emulatorServices';
import { testAccountAuthorizer } from '../TestAccountPicker';
import { browserFileStore } from './fileStore';
import { browserSharer, browserViewCapturer } from './sharing';
import { BrowserVideoEmbed } from './VideoEmbed';

export function createBrowserServices(): Services {
  const { hostname, port } = window.location;
  const host = hostname === 'localhost' ? LOOPBACK_HOST : hostname;
  const ports = getPortsForAppPort(Number(port));
  const clients = createLazyClients(() =>
    createEmulatorClients({ host, ports, persistence: browserLocalPersistence }),
  );
  return Object.assign(clients, {
    mediaStore: createEmulatorMediaStore(clients, host, ports),
    providerAuthorizer: testAccountAuthorizer,
    databases: createDatabases(sqlDriver),
    fileStore: browserFileStore,
    notifier: createFakeNotifier(),
    viewCapturer: browserViewCapturer,
    sharer: browserSharer,
    VideoEmbed: BrowserVideoEmbed,
  });
}
