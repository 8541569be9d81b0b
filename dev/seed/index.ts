import type { BackendContext } from '@onetwo/backend/common/context';
import type { DocumentData } from 'firebase-admin/firestore';
import { clearAuth, clearFirestore, runWithoutTriggers } from '../environment/emulatorApi';
import { getLoopbackUrl } from '../environment/ports';
import { createFakeMediaStore } from '../fakes/mediaStore';
import type { SeedContext } from './context';
import { renderIllustration } from './illustrations';
import { seedCommunity } from './community';
import { seedGyms } from './gyms';
import { seedMembers } from './members';
import { seedMessages } from './messages';
import { seedModeration } from './moderation';
import { seedNotifications } from './notifications';
import { seedProfile } from './profile';
import { seedTournaments } from './tournaments';
import { seedTraining } from './training';

/** In order: a seed may read what an earlier one wrote. */
const SEEDS = [
  seedMembers,
  seedGyms,
  seedCommunity,
  seedTraining,
  seedTournaments,
  seedProfile,
  seedMessages,
  seedNotifications,
  seedModeration,
];

const BATCH_SIZE = 500;

export async function writeSeed(
  context: BackendContext,
  seed: (context: SeedContext) => Promise<void> | void,
): Promise<void> {
  const writes: { path: string; data: DocumentData; merge: boolean }[] = [];
  await seed({
    ...context,
    now: Date.now(),
    setDocument: (path, data, options) =>
      writes.push({ path, data, merge: options?.merge ?? false }),
    async uploadIllustration(uid, name) {
      const mediaStore = createFakeMediaStore(getLoopbackUrl('media'), () => uid);
      return mediaStore.put(await renderIllustration(name), 'image/jpeg');
    },
  });
  for (let index = 0; index < writes.length; index += BATCH_SIZE) {
    const batch = context.firestore.batch();
    for (const { path, data, merge } of writes.slice(index, index + BATCH_SIZE)) {
      batch.set(context.firestore.doc(path), data, { merge });
    }
    await batch.commit();
  }
}

/** Replaces everything in the emulators with the sample community. */
export function seedEmulators(context: BackendContext): Promise<void> {
  return runWithoutTriggers(async () => {
    await Promise.all([clearFirestore(), clearAuth()]);
    for (const seed of SEEDS) await writeSeed(context, seed);
  });
}
