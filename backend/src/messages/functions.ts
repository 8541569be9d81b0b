import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createMessagesFunctions(context: BackendContext): FunctionGroup {
  return {};
}
