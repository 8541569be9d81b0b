import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createModerationFunctions(context: BackendContext): FunctionGroup {
  return {};
}
