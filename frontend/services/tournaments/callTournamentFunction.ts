import type { OperatorAction, OperatorInput } from '@onetwo/domain/tournaments/operatorInputs';
import type { FirebaseClients } from '../../lib/ports';
import { callFunction } from '../common/callFunction';

export function callTournamentFunction<Action extends OperatorAction>(
  clients: FirebaseClients,
  action: Action,
  input: OperatorInput<Action>,
): Promise<void> {
  return callFunction(clients, `tournaments-${action}`, input);
}
