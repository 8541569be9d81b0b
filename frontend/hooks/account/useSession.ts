import type { Profile, Role } from '@onetwo/domain/account/profile';
import { useSessionStore } from '../../store/sessionStore';

/** Returns the signed-in member's uid, or null for a guest. */
export function useUid(): string | null {
  return useSessionStore(({ profile }) => profile?.id ?? null);
}

/** Returns the signed-in member's live profile, or null for a guest. */
export function useOwnProfile(): Profile | null {
  return useSessionStore(({ profile }) => profile);
}

export function useHasRole(role: Role): boolean {
  return useSessionStore(({ profile }) => profile?.roles.includes(role) ?? false);
}
