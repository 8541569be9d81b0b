import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import * as z from 'zod';
import { defineStoredValue } from '../../lib/database/storedValues';

const ANDROID_12_API_LEVEL = 31;

/** Expo cannot read this permission, so the app remembers only that it has asked. */
export const hasAskedForExactAlarms = defineStoredValue('hasAskedForExactAlarms', z.boolean());

/** Without the permission, Android 12 and later can deliver a notification an hour late. */
export function needsExactAlarmPermission(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

/** Resolves when the user returns from the system's "Alarms and reminders" page. */
export async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}
