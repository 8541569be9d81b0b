import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';
import { createGatewayPushSender } from './adapters/gatewayPushSender';
import { createProviderClient } from './adapters/providerClient';
import { createS3Bucket } from './adapters/s3Bucket';
import type { BackendContext } from './common/context';
import { createFunctions } from './createFunctions';
import { parseSettings, SECRET_NAMES, type Settings } from './settings';
import { createUploadsFunctions } from './uploads/functions';
import { createWebFunctions } from './web/functions';

// An instance serves 80 requests at once. The limit bounds the cost of a flood or a retry loop.
setGlobalOptions({ maxInstances: 10, secrets: SECRET_NAMES.map((name) => defineSecret(name)) });

let settings: Settings | undefined;

function readSettings(): Settings {
  settings ??= parseSettings(process.env);
  return settings;
}

const app = initializeApp();
const firestore = getFirestore(app);
const bucket = createS3Bucket(readSettings);

const context: BackendContext = {
  firestore,
  auth: getAuth(app),
  mediaBucket: bucket,
  pushSender: createGatewayPushSender(firestore, readSettings),
  providerClient: createProviderClient(readSettings),
};

export = {
  ...createFunctions(context),
  uploads: createUploadsFunctions(context, bucket),
  web: createWebFunctions(context, readSettings),
};
