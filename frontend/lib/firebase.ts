import { FUNCTIONS_REGION } from '@onetwo/domain/common/functions';
import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from './ports';

export function createFirebaseClients(app: FirebaseApp, persistence: Persistence): FirebaseClients {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/**
 * Calls `createClients` when a client is first read, which also loads Firebase's modules.
 * Spreading the result reads every client, so add to it with `Object.assign`.
 */
export function createLazyClients(createClients: () => FirebaseClients): FirebaseClients {
  let clients: FirebaseClients | undefined;
  const getClients = (): FirebaseClients => (clients ??= createClients());
  return {
    get auth() {
      return getClients().auth;
    },
    get firestore() {
      return getClients().firestore;
    },
    get functions() {
      return getClients().functions;
    },
  };
}
