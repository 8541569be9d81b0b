import type { Profile } from '@onetwo/domain/account/profile';
import { summarizeWorkout, timerSchema, type Timer } from '@onetwo/domain/training/timer';
import { defineStoredValue } from '../../lib/database/storedValues';
import type { Services } from '../../lib/ports';
import { saveEntryDraft } from './drafts';
import { createBlankEntry } from './editEntries';

/** The workout in progress, which survives the app being killed. */
export const storedTimer = defineStoredValue('timer', timerSchema);

/** Turns the workout into a draft. The timer is deleted last, so a kill cannot lose both. */
export async function saveWorkoutAsDraft(
  services: Services,
  profile: Profile | null,
  timer: Timer,
): Promise<void> {
  const uid = profile?.id ?? null;
  const blankEntry = await createBlankEntry(services, profile);
  await saveEntryDraft(services, uid, {
    ...blankEntry,
    ...summarizeWorkout(timer),
    id: timer.entryId,
  });
  await storedTimer.delete(services.databases, uid);
}
