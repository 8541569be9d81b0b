import type { BackendContext } from '@onetwo/backend/common/context';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getLoopbackUrl, getPorts, LOOPBACK_HOST, PROJECT_ID } from '../environment/ports';
import { createFakeMediaBucket } from '../fakes/mediaBucket';
import { fakeProviderClient } from '../fakes/providerClient';
import { createRecordingPushSender } from '../fakes/pushSender';

/** Creates the backend's adapters for the emulators. Call it once in a process. */
export function createEmulatorContext(projectId: string = PROJECT_ID): BackendContext {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCLOUD_PROJECT = projectId;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPorts().firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPorts().auth}`;

  const app = initializeApp({ projectId });
  const firestore = getFirestore(app);
  return {
    firestore,
    auth: getAuth(app),
    mediaBucket: createFakeMediaBucket(getLoopbackUrl('media')),
    pushSender: createRecordingPushSender(firestore),
    providerClient: fakeProviderClient,
  };
}
