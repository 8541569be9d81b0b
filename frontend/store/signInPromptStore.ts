import { create } from 'zustand';
import { i18n } from '../lib/i18n';
import { useSessionStore } from './sessionStore';
import { showToast } from './toastStore';

type MemberAction = (uid: string) => void;

interface SignInPromptState {
  isOpen: boolean;
  /** What the guest tried to do. It runs after they sign in. */
  pendingAction: MemberAction | null;
}

export const useSignInPromptStore = create<SignInPromptState>(() => ({
  isOpen: false,
  pendingAction: null,
}));

export function openSignInPrompt(): void {
  useSignInPromptStore.setState({ isOpen: true, pendingAction: null });
}

/** Closes the sheet and drops the pending action. */
export function closeSignInPrompt(): void {
  useSignInPromptStore.setState({ isOpen: false, pendingAction: null });
}

/** Runs `action` for any member, suspended or not. A guest signs in first. */
export function requireSignIn(action: MemberAction): void {
  const { profile } = useSessionStore.getState();
  if (profile) action(profile.id);
  else useSignInPromptStore.setState({ isOpen: true, pendingAction: action });
}

/** Runs `action` for a member in good standing. A guest signs in first. */
export function requireMember(action: MemberAction): void {
  requireSignIn((uid) => {
    if (useSessionStore.getState().profile?.suspended) {
      showToast('error', i18n.t('common.errors.suspended'));
    } else {
      action(uid);
    }
  });
}
