import type { Services } from '@onetwo/frontend/lib/ports';
import { markOnboardingSeen } from '@onetwo/frontend/services/account/onboarding';
import { fetchProfile, storedSessionProfile } from '@onetwo/frontend/services/account/profiles';
import { signInAs } from './emulatorServices';

/** Leaves the device as if `login`, a uid or `guest`, had used the app before. */
export async function prepareSession(services: Services, login: string): Promise<void> {
  await markOnboardingSeen(services.databases);
  if (login === 'guest') return;
  await signInAs(services.auth, login);
  const profile = await fetchProfile(services, login);
  if (profile) await storedSessionProfile.write(services.databases, null, profile);
}
