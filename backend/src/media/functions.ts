import type { BackendContext } from '../common/context';
import { defineSchedule, defineTrigger, type FunctionGroup } from '../common/triggers';
import { deleteUnreferencedMedia } from './deleteUnreferencedMedia';
import { MEDIA_OWNERS, type MediaOwner } from './mediaOwners';
import { getMediaKeys } from './mediaReferences';
import { sweepUnusedUploads } from './sweepUnusedUploads';

function defineDeletionTrigger(context: BackendContext, owner: MediaOwner): FunctionGroup[string] {
  return defineTrigger(context, owner.path, async (_context, { before, after }) => {
    const remainingKeys = getMediaKeys(owner, after);
    const removedKeys = getMediaKeys(owner, before).filter((key) => !remainingKeys.includes(key));
    await deleteUnreferencedMedia(context, removedKeys);
  });
}

export function createMediaFunctions(context: BackendContext): FunctionGroup {
  const triggers = Object.entries(MEDIA_OWNERS).map(([name, owner]) => [
    `on${name}Written`,
    defineDeletionTrigger(context, owner),
  ]);
  return {
    ...Object.fromEntries(triggers),
    sweepUnusedUploads: defineSchedule(context, 'every day 04:30', sweepUnusedUploads),
  };
}
