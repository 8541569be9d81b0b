import { createHash } from 'node:crypto';
import type { Profile } from '@onetwo/domain/account/profile';
import { AppError } from '@onetwo/domain/common/errors';
import {
  CLASS_SLOT_MAX_COUNT,
  type ClassSlot,
  type ClassSlotIdInput,
  type SaveClassInput,
} from '@onetwo/domain/gyms/timetable';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { getGymReference } from './references';
import { requireCoachedGym } from './requireGym';

function getSlotCollection(context: BackendContext, gymId: string): CollectionReference {
  return getGymReference(context, gymId).collection('classSlots');
}

/** The id derives from the content, so neither a retry nor a second copy adds a duplicate. */
export function getClassSlotId({ weekday, start, end, title }: Omit<ClassSlot, 'id'>): string {
  return createHash('sha256')
    .update(`${weekday} ${start} ${end} ${title}`)
    .digest('hex')
    .slice(0, 20);
}

/**
 * Stores the class on each of its weekdays, instead of the slot `replacedSlotId`. A slot records the
 * `formId` that created it, so that an edited retry also replaces the slots of its earlier attempt.
 */
export async function saveClass(
  context: BackendContext,
  { gymId, schedule: { weekdays, ...content }, replacedSlotId, formId }: SaveClassInput,
  caller: Profile,
): Promise<void> {
  await requireCoachedGym(context, gymId, caller.id);
  const slotCollection = getSlotCollection(context, gymId);
  const slots = weekdays.map((weekday) => ({ ...content, weekday }));
  await context.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(slotCollection.select('formId'));
    const replacedSlots = docs.filter(
      (slot) =>
        slot.id === replacedSlotId || (formId !== undefined && slot.get('formId') === formId),
    );
    const remainingIds = docs.filter((slot) => !replacedSlots.includes(slot)).map(({ id }) => id);
    if (new Set([...remainingIds, ...slots.map(getClassSlotId)]).size > CLASS_SLOT_MAX_COUNT) {
      throw new AppError('gyms.errors.timetableFull');
    }
    for (const { ref } of replacedSlots) transaction.delete(ref);
    for (const slot of slots) {
      const slotId = getClassSlotId(slot);
      if (remainingIds.includes(slotId)) continue;
      transaction.set(slotCollection.doc(slotId), { ...slot, formId: formId ?? null });
    }
  });
}

export async function deleteClassSlot(
  context: BackendContext,
  { gymId, slotId }: ClassSlotIdInput,
  caller: Profile,
): Promise<void> {
  await requireCoachedGym(context, gymId, caller.id);
  await getSlotCollection(context, gymId).doc(slotId).delete();
}
