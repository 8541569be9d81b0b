import { FUNCTIONS_REGION } from '@onetwo/domain/common/functions';
import { getLoopbackUrl, PROJECT_ID } from './ports';

async function sendEmulatorRequest(method: string, url: string): Promise<void> {
  // A kept-alive socket goes stale while Jest spends a long time loading the next test file.
  const response = await fetch(url, { method, headers: { Connection: 'close' } });
  if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}`);
}

export function clearFirestore(projectId: string = PROJECT_ID): Promise<void> {
  const databasePath = `projects/${projectId}/databases/(default)`;
  return sendEmulatorRequest(
    'DELETE',
    `${getLoopbackUrl('firestore')}/emulator/v1/${databasePath}/documents`,
  );
}

export function clearAuth(projectId: string = PROJECT_ID): Promise<void> {
  return sendEmulatorRequest(
    'DELETE',
    `${getLoopbackUrl('auth')}/emulator/v1/projects/${projectId}/accounts`,
  );
}

/** Functions run one at a time and in order, so this response follows every queued trigger. */
export function waitForQueuedFunctions(): Promise<void> {
  return sendEmulatorRequest(
    'GET',
    `${getLoopbackUrl('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/ping`,
  );
}

/** Runs `write` with triggers off: the emulator runs only about ten a second. */
export async function runWithoutTriggers(write: () => Promise<void>): Promise<void> {
  await sendEmulatorRequest('PUT', `${getLoopbackUrl('hub')}/functions/disableBackgroundTriggers`);
  try {
    await write();
  } finally {
    await sendEmulatorRequest('PUT', `${getLoopbackUrl('hub')}/functions/enableBackgroundTriggers`);
  }
}
