import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createProfileFunctions(context: BackendContext): FunctionGroup {
  return {};
}
