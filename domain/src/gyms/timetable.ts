import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';
import { getSeoulDate } from '../common/calendar';
import { idSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';
import { applyContentFilter } from '../moderation/contentFilter';
import { gymIdInputSchema } from './gym';

export const CLASS_TITLE_MAX_LENGTH = 30;
export const CLASS_SLOT_MAX_COUNT = 140;

/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
const weekdaySchema = z.literal(WEEKDAYS);
export type Weekday = z.infer<typeof weekdaySchema>;

const timeSchema = z.iso.time({ precision: -1, error: 'gyms.errors.invalidTime' });

/** `gyms/{gymId}/classSlots/{id}`. Times are `HH:mm` in Seoul. */
export const classSlotSchema = z.object({
  id: idSchema,
  weekday: weekdaySchema,
  start: z.string(),
  end: z.string(),
  title: z.string(),
});
export type ClassSlot = z.infer<typeof classSlotSchema>;

/** One class, which is stored as one slot for each of its `weekdays`. */
export const classScheduleSchema = z
  .object({
    title: applyContentFilter(createRequiredTextSchema(CLASS_TITLE_MAX_LENGTH)),
    start: timeSchema,
    end: timeSchema,
    weekdays: z.array(weekdaySchema).min(1, 'gyms.errors.weekdayRequired').max(WEEKDAYS.length),
  })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'gyms.errors.endBeforeStart' });
export type ClassSchedule = z.infer<typeof classScheduleSchema>;

export const saveClassInputSchema = gymIdInputSchema.extend({
  schedule: classScheduleSchema,
  /** The slot that is being edited, or null for a new class. */
  replacedSlotId: idSchema.nullable(),
  /** The same for every submission of one form. Earlier releases send none. */
  formId: idSchema.optional(),
});
export type SaveClassInput = z.infer<typeof saveClassInputSchema>;

export const classSlotIdInputSchema = gymIdInputSchema.extend({ slotId: idSchema });
export type ClassSlotIdInput = z.infer<typeof classSlotIdInputSchema>;

/** Returns the slots of `weekday`, earliest first. */
export function listSlotsOfWeekday(slots: ClassSlot[], weekday: Weekday): ClassSlot[] {
  return slots
    .filter((slot) => slot.weekday === weekday)
    .sort((first, second) => first.start.localeCompare(second.start));
}

export function getSeoulWeekday(instant: number): Weekday {
  return weekdaySchema.parse(getISODay(parseISO(getSeoulDate(instant))));
}
