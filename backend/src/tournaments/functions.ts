import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createTournamentsFunctions(context: BackendContext): FunctionGroup {
  return {};
}
