import { createFirebaseClients } from '@onetwo/frontend/lib/firebase';
import type { FirebaseClients, MediaStore } from '@onetwo/frontend/lib/ports';
import { initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  signInWithCustomToken,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PROJECT_ID, type Ports } from '../environment/ports';
import { createFakeMediaStore } from '../fakes/mediaStore';

interface EmulatorOptions {
  host: string;
  ports: Ports;
  persistence: Persistence;
  /** Distinguishes the devices of one test. */
  appName?: string;
}

export function createEmulatorClients({
  host,
  ports,
  persistence,
  appName,
}: EmulatorOptions): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const clients = createFirebaseClients(app, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}

export function createEmulatorMediaStore(
  clients: FirebaseClients,
  host: string,
  ports: Ports,
): MediaStore {
  return createFakeMediaStore(`http://${host}:${ports.media}`, () => clients.auth.currentUser?.uid);
}

/** The Auth emulator accepts JSON claims as a custom token. */
export async function signInAs(auth: Auth, uid: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid }));
}
