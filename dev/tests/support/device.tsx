import { createDatabases } from '@onetwo/frontend/lib/database/databases';
import type { FileStore, Services } from '@onetwo/frontend/lib/ports';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { View } from 'react-native';
import {
  createEmulatorClients,
  createEmulatorMediaStore,
  signInAs,
} from '../../client/emulatorServices';
import { getPorts, LOOPBACK_HOST } from '../../environment/ports';
import { createFakeNotifier } from '../../fakes/notifier';
import { createMemorySqlDriver } from './sqlDriver';

const runningServices = new Set<Services>();
let deviceCount = 0;

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** `files` holds bytes by URI. A URI that it lacks reads as the text of that URI. */
function createMemoryFileStore(files: Map<string, Uint8Array<ArrayBuffer>>): FileStore {
  let fileCount = 0;
  const fileStore: FileStore = {
    async saveFile(temporaryUri) {
      fileCount += 1;
      const fileName = `file-${fileCount}.jpg`;
      files.set(fileStore.getUri(fileName), await fileStore.readBytes(temporaryUri));
      return fileName;
    },
    getUri: (fileName) => `file:///documents/${fileName}`,
    readBytes: async (uri) => files.get(uri) ?? new Uint8Array(Buffer.from(uri)),
    deleteFile: async (fileName) => void files.delete(fileStore.getUri(fileName)),
  };
  return fileStore;
}

/** Ends the connections of `services`, as killing the app does. */
export async function stopServices(services: Services) {
  if (!runningServices.delete(services)) return;
  await terminate(services.firestore);
  await deleteApp(services.firestore.app);
}

export async function stopAllServices() {
  await Promise.all([...runningServices].map(stopServices));
}

/** A phone: its storage outlives each launch. */
export function createDevice() {
  deviceCount += 1;
  // Firebase stores the session under the app's name, so each launch of a device reuses one.
  const appName = `device-${deviceCount}`;
  const persistence = getReactNativePersistence(createMemoryStorage());
  const sqlDriver = createMemorySqlDriver();
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const adapters = {
    fileStore: createMemoryFileStore(files),
    notifier: createFakeNotifier(),
    providerAuthorizer: { authorize: jest.fn().mockResolvedValue(null) },
    viewCapturer: { captureView: jest.fn().mockResolvedValue('file:///cache/capture.png') },
    sharer: {
      shareImage: jest.fn().mockResolvedValue(undefined),
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      saveToGallery: jest.fn().mockResolvedValue('saved'),
    },
  };

  return {
    ...adapters,
    files,
    sqlDriver,
    /** Starts the adapters without any screen, signed in as `uid` if it is given. */
    async startServices(uid?: string): Promise<Services> {
      const ports = getPorts();
      const clients = createEmulatorClients({ host: LOOPBACK_HOST, ports, persistence, appName });
      const services: Services = {
        ...adapters,
        ...clients,
        mediaStore: createEmulatorMediaStore(clients, LOOPBACK_HOST, ports),
        databases: createDatabases(sqlDriver),
        VideoEmbed: ({ youtubeId }) => <View testID={`video-${youtubeId}`} />,
      };
      runningServices.add(services);
      if (uid) await signInAs(services.auth, uid);
      return services;
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
