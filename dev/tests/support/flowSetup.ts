import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { clearAuth, clearFirestore, waitForQueuedFunctions } from '../../environment/emulatorApi';
import { stopAllServices } from './device';
import { resetStores } from './stores';

configure({ asyncUtilTimeout: 20_000 });
// The SDK logs every denied write and lost connection, which tests cause on purpose.
setLogLevel('silent');

beforeEach(async () => {
  // Real listeners update the screens at times that no act() call can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // The previous test's writes run triggers, and so does the deletion of its documents.
  await waitForQueuedFunctions();
  await Promise.all([clearFirestore(), clearAuth()]);
  await waitForQueuedFunctions();
});

afterEach(async () => {
  cleanup();
  await stopAllServices();
  resetStores();
  onlineManager.setOnline(true);
});
