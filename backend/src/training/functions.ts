import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createTrainingFunctions(context: BackendContext): FunctionGroup {
  return {};
}
