import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';

export function checkNickname(
  clients: FirebaseClients,
  nickname: string,
): Promise<{ isAvailable: boolean }> {
  return callFunction(clients, 'account-checkNickname', { nickname });
}

export function changeNickname(clients: FirebaseClients, nickname: string): Promise<void> {
  return callFunction(clients, 'account-changeNickname', { nickname });
}
