import type { DeletionRequest } from '@onetwo/domain/moderation/accountDeletion';
import { signOut } from 'firebase/auth';
import type { Services } from '../../lib/ports';
import { callFunction } from '../common/callFunction';
import { clearAccountData } from './clearAccountData';

/** Starts the deletion, which the server finishes by itself, and clears this device. */
export async function deleteAccount(
  services: Services,
  uid: string,
  request: DeletionRequest,
): Promise<void> {
  await callFunction(services, 'moderation-deleteAccount', request);
  await signOut(services.auth);
  await clearAccountData(services, uid);
}
