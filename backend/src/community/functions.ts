import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createCommunityFunctions(context: BackendContext): FunctionGroup {
  return {};
}
