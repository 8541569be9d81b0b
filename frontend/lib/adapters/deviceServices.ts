import { createDatabases } from '../database/databases';
import type { FirebaseClients, Services } from '../ports';
import { fileStore } from './fileStore';
import { createNotifier } from './notifier';
import { sharer } from './sharer';
import { sqlDriver } from './sqlDriver';
import { VideoEmbed } from './VideoEmbed';
import { viewCapturer } from './viewCapturer';

type DeviceServices = Omit<Services, keyof FirebaseClients | 'mediaStore' | 'providerAuthorizer'>;

/** Creates the adapters that need a phone and no server. */
export function createDeviceServices(): DeviceServices {
  return {
    databases: createDatabases(sqlDriver),
    fileStore,
    notifier: createNotifier(),
    viewCapturer,
    sharer,
    VideoEmbed,
  };
}
