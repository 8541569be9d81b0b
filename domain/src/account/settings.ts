import * as z from 'zod';

export const localeSchema = z.enum(['ko', 'en']);
export type Locale = z.infer<typeof localeSchema>;

export const WEEKLY_GOAL_MAX = 7;

const notificationTogglesSchema = z.object({
  comments: z.boolean(),
  follows: z.boolean(),
  messages: z.boolean(),
  gym: z.boolean(),
  tournaments: z.boolean(),
});
export type NotificationToggle = keyof z.infer<typeof notificationTogglesSchema>;

/** `users/{uid}/private/settings`. A guest has the same settings, on the device alone. */
export const settingsSchema = z.object({
  regionCode: z
    .string()
    .regex(/^\d{5}$/)
    .nullable(),
  textScale: z.enum(['standard', 'large', 'extraLarge']),
  theme: z.enum(['system', 'light', 'dark']),
  locale: localeSchema,
  weeklyGoal: z.int().min(1).max(WEEKLY_GOAL_MAX),
  messagePolicy: z.enum(['everyone', 'restricted']),
  notifications: notificationTogglesSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

/** Only what the user changed, down to a single notification toggle. */
export const settingChangesSchema = settingsSchema
  .extend({ notifications: notificationTogglesSchema.partial() })
  .partial();
export type SettingChanges = z.infer<typeof settingChangesSchema>;

/** Applies `changes` to whole settings, or to earlier changes. */
export function applySettingChanges<T extends SettingChanges>(
  settings: T,
  changes: SettingChanges,
): T {
  const notifications = changes.notifications && {
    ...settings.notifications,
    ...changes.notifications,
  };
  return { ...settings, ...changes, ...(notifications && { notifications }) };
}

export const DEFAULT_SETTINGS: Settings = {
  regionCode: null,
  textScale: 'standard',
  theme: 'system',
  locale: 'ko',
  weeklyGoal: 3,
  messagePolicy: 'restricted',
  notifications: { comments: true, follows: true, messages: true, gym: true, tournaments: true },
};
