import * as z from 'zod';
import { defineStoredValue } from '../../lib/database/storedValues';
import type { Databases } from '../../lib/ports';

const storedOnboardingFlag = defineStoredValue('hasSeenOnboarding', z.boolean());

export async function hasSeenOnboarding(databases: Databases): Promise<boolean> {
  return (await storedOnboardingFlag.read(databases, null)) ?? false;
}

export function markOnboardingSeen(databases: Databases): Promise<void> {
  return storedOnboardingFlag.write(databases, null, true);
}
