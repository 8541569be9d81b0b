import { router, usePathname } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useEffectEvent } from 'react';
import { logError } from '../../lib/logError';
import { hasSeenOnboarding, markOnboardingSeen } from '../../services/account/onboarding';
import { useServices } from '../common/useServices';
import { useUid } from './useSession';

/** Opens onboarding on the first launch, unless a link opened the app, then hides the splash. */
export function useFirstLaunch(): void {
  const { databases } = useServices();
  const pathname = usePathname();
  const uid = useUid();

  const showOnboardingOnce = useEffectEvent(async () => {
    if (uid !== null || pathname !== '/' || (await hasSeenOnboarding(databases))) return;
    router.push('/onboarding');
    await markOnboardingSeen(databases);
  });

  useEffect(() => {
    void showOnboardingOnce()
      .catch((error) => logError('Checking for a first launch failed', error))
      .then(hideSplashScreen);
  }, []);
}
