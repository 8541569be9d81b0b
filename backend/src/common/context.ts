import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaBucket, ProviderClient, PushSender } from './ports';

/** The adapters that an entry point passes to `createFunctions`. */
export interface BackendContext {
  firestore: Firestore;
  auth: Auth;
  mediaBucket: MediaBucket;
  pushSender: PushSender;
  providerClient: ProviderClient;
}
