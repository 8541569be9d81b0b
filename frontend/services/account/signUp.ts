import type { SignUpInput } from '@onetwo/domain/account/signUp';
import { signOut } from 'firebase/auth';
import { logError } from '../../lib/logError';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';

export function completeSignUp(clients: FirebaseClients, input: SignUpInput): Promise<void> {
  return callFunction(clients, 'account-completeSignUp', input);
}

/** Deletes the unfinished account, and signs out even if the server cannot be reached. */
export async function cancelSignUp(clients: FirebaseClients): Promise<void> {
  const user = clients.auth.currentUser;
  if (user === null) return;
  await callFunction(clients, 'account-cancelSignUp', {}).catch((error) =>
    logError('Deleting the unfinished account failed', error),
  );
  // The user may have signed in again while the call was running.
  if (clients.auth.currentUser === user) await signOut(clients.auth);
}
