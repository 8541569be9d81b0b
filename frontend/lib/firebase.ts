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
