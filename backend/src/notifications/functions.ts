import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';

export function createNotificationsFunctions(context: BackendContext): FunctionGroup {
  return {};
}
