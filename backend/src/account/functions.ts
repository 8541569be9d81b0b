import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createAccountFunctions(context: BackendContext): FunctionGroup {
  return {};
}
