import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { goBack } from '../../lib/navigation';
import { useSessionStore } from '../../store/sessionStore';
import { closeSignInPrompt, useSignInPromptStore } from '../../store/signInPromptStore';
import { useUid } from './useSession';

/** Takes a new user to sign-up, and a member back to where they were, to finish their action. */
export function useSignInNavigation(): void {
  const pathname = usePathname();
  const uid = useUid();
  const needsSignUp = useSessionStore((session) => session.needsSignUp);

  const openSignUp = useEffectEvent(() => {
    useSignInPromptStore.setState({ isOpen: false });
    if (pathname === '/onboarding') router.replace('/sign-up');
    else if (pathname !== '/sign-up') router.push('/sign-up');
  });

  const finishSignIn = useEffectEvent((memberUid: string) => {
    const { pendingAction } = useSignInPromptStore.getState();
    closeSignInPrompt();
    if (pathname === '/onboarding' || pathname === '/sign-up') goBack();
    pendingAction?.(memberUid);
  });

  useEffect(() => {
    if (needsSignUp) openSignUp();
  }, [needsSignUp]);

  useEffect(() => {
    if (uid !== null) finishSignIn(uid);
  }, [uid]);
}
