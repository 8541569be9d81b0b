import type { BackendContext } from '../common/context';
import {
  defineSchedule,
  defineTrigger,
  type DocumentChange,
  type FunctionGroup,
} from '../common/triggers';
import { deleteUnreferencedMedia } from './deleteUnreferencedMedia';
import { getMediaKeys, MEDIA_OWNER_PATHS } from './mediaReferences';
import { sweepUnusedUploads } from './sweepUnusedUploads';

function deleteRemovedMedia(
  context: BackendContext,
  { before, after }: DocumentChange<unknown>,
): Promise<void> {
  const remainingKeys = getMediaKeys(after);
  const removedKeys = getMediaKeys(before).filter((key) => !remainingKeys.includes(key));
  return deleteUnreferencedMedia(context, removedKeys);
}

export function createMediaFunctions(context: BackendContext): FunctionGroup {
  const triggers = Object.entries(MEDIA_OWNER_PATHS).map(([name, path]) => [
    `on${name}Written`,
    defineTrigger(context, path, deleteRemovedMedia),
  ]);
  return {
    ...Object.fromEntries(triggers),
    sweepUnusedUploads: defineSchedule(context, 'every day 04:30', sweepUnusedUploads),
  };
}
