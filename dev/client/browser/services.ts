import { sqlDriver } from '@onetwo/frontend/lib/adapters/sqlDriver';
import { createDatabases } from '@onetwo/frontend/lib/database/databases';
import type { Services } from '@onetwo/frontend/lib/ports';
import { browserLocalPersistence } from 'firebase/auth';
import { getPortsForAppPort, LOOPBACK_HOST } from '../../environment/ports';
import { createFakeNotifier } from '../../fakes/notifier';
import { createEmulatorServices } from '../emulatorServices';
import { testAccountAuthorizer } from '../TestAccountPicker';
import { browserFileStore } from './fileStore';
import { browserSharer, browserViewCapturer } from './sharing';
import { BrowserVideoEmbed } from './VideoEmbed';

export function createBrowserServices(): Services {
  const { hostname, port } = window.location;
  return {
    ...createEmulatorServices({
      host: hostname === 'localhost' ? LOOPBACK_HOST : hostname,
      ports: getPortsForAppPort(Number(port)),
      persistence: browserLocalPersistence,
    }),
    providerAuthorizer: testAccountAuthorizer,
    databases: createDatabases(sqlDriver),
    fileStore: browserFileStore,
    notifier: createFakeNotifier(),
    viewCapturer: browserViewCapturer,
    sharer: browserSharer,
    VideoEmbed: BrowserVideoEmbed,
  };
}
