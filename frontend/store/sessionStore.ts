import type { Profile } from '@onetwo/domain/account/profile';
import { create } from 'zustand';

interface SessionState {
  /** The signed-in member. Null for a guest, and for a user who has not finished signing up. */
  profile: Profile | null;
  /** Whether the user is signed in to Firebase but has no profile yet. */
  needsSignUp: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ profile: null, needsSignUp: false }));
