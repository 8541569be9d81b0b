import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createGymsFunctions(context: BackendContext): FunctionGroup {
  return {};
}
