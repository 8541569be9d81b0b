import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';
import { logError } from './logError';

/** The system closes the sockets of an app that stays in the background about this long. */
const STALE_CONNECTION_MS = 30_000;

function restartConnection(firestore: Firestore): void {
  // Both are queued at once, so that no request runs while the network is disabled.
  Promise.all([disableNetwork(firestore), enableNetwork(firestore)]).catch((error) =>
    logError('Restarting the Firestore connection failed', error),
  );
}

function restartOnNetworkChange(firestore: Firestore): void {
  let previousState: NetInfoState | undefined;
  NetInfo.addEventListener((state) => {
    const hasChanged =
      previousState && (previousState.isConnected === false || previousState.type !== state.type);
    previousState = state;
    if (hasChanged && state.isConnected) restartConnection(firestore);
  });
}

function restartOnForeground(firestore: Firestore): void {
  let backgroundedAt: number | null = null;
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') backgroundedAt = Date.now();
    if (appState !== 'active' || backgroundedAt === null) return;
    if (Date.now() - backgroundedAt >= STALE_CONNECTION_MS) restartConnection(firestore);
    backgroundedAt = null;
  });
}

/**
 * Firestore learns of a new network only from a browser's `online` event. On a phone it would wait
 * out a backoff of up to a minute, and reject every server read as `unavailable` until then.
 */
export function keepFirestoreConnected(firestore: Firestore): void {
  restartOnNetworkChange(firestore);
  restartOnForeground(firestore);
}
