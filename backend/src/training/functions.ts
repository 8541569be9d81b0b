import type { BackendContext } from '../common/context';
import { defineTrigger, type FunctionGroup } from '../common/triggers';
import { limitCreationTime } from './limitCreationTime';

export function createTrainingFunctions(context: BackendContext): FunctionGroup {
  return {
    onEntryWritten: defineTrigger(context, 'trainingEntries/{entryId}', limitCreationTime),
  };
}
