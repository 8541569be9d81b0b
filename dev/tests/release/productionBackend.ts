// A child process that runs the production entry of the Functions against local servers and the
// Firestore and Auth emulators. It posts `BackendMessage`s to its parent.
import { FUNCTIONS_REGION } from '@onetwo/domain/common/functions';
import express, { type RequestHandler } from 'express';
import { getFirestore } from 'firebase-admin/firestore';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../../environment/ports';
import { createBackendEnvironment } from './exampleEnvironment';
import { startLocalServer, startRecordingServer } from './localServer';
import { startOpenIdServer } from './openIdServer';
import { startS3Server } from './s3Server';

export interface BackendAddresses {
  functionsUrl: string;
  environment: Record<string, string>;
}

export type BackendMessage = { addresses: BackendAddresses } | { pushRequest: unknown };

type CloudFunction = RequestHandler & { run(event: object): Promise<void> };

function postMessage(message: BackendMessage): void {
  process.send!(message);
}

/** Does what Eventarc does for a created document, since the emulator runs the dev entry. */
function deliverCreations(collectionId: string, trigger: CloudFunction): void {
  getFirestore()
    .collectionGroup(collectionId)
    .onSnapshot((snapshot) => {
      for (const { type, doc: after } of snapshot.docChanges()) {
        const before = { exists: false, get: () => undefined };
        const params = { uid: after.ref.parent.parent?.id };
        if (type === 'added') void trigger.run({ params, data: { before, after } });
      }
    });
}

async function startBackend(): Promise<void> {
  const router = express().use(express.json());
  const functionsServer = await startLocalServer(router);
  const functionsPath = `/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  const gateway = await startRecordingServer((response) => {
    postMessage({ pushRequest: gateway.requests.at(-1)?.body });
    response.json({ invalidTokens: [] });
  });
  const environment = createBackendEnvironment({
    ...(await startOpenIdServer()).variables,
    ...(await startS3Server()).variables,
    AUTH_CALLBACK_URL: `${functionsServer.url}${functionsPath}/web-authorizationCallback`,
    PUSH_GATEWAY_URL: gateway.url,
  });
  Object.assign(process.env, environment, {
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPorts().firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPorts().auth}`,
  });

  const groups: Record<string, Record<string, CloudFunction>> = require('@onetwo/backend/index');
  for (const [area, group] of Object.entries(groups)) {
    for (const [name, handler] of Object.entries(group)) {
      router.use(`${functionsPath}/${area}-${name}`, handler);
    }
  }
  deliverCreations('posts', groups.community!.onPostWritten!);
  deliverCreations('notifications', groups.notifications!.onNotificationWritten!);
  postMessage({ addresses: { functionsUrl: functionsServer.url, environment } });
}

process.on('disconnect', () => process.exit());
void startBackend();
