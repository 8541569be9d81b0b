import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createMediaFunctions(context: BackendContext): FunctionGroup {
  return {};
}
