import { normalizeNickname } from '@onetwo/domain/account/nickname';
import type { Profile } from '@onetwo/domain/account/profile';
import { DEFAULT_SETTINGS, type Settings } from '@onetwo/domain/account/settings';
import { POLICY_EFFECTIVE_DATE } from '@onetwo/domain/moderation/policies/policy';
import type { DocumentData } from 'firebase-admin/firestore';

export interface MemberOptions extends Partial<Omit<Profile, 'id' | 'createdAt'>> {
  birthYear?: number;
  settings?: Partial<Settings>;
}

/** Returns the documents that sign-up writes for a member, by path. */
export function createMemberDocuments(
  uid: string,
  { birthYear = 1994, settings, ...profile }: MemberOptions = {},
): Record<string, DocumentData> {
  const nickname = profile.nickname ?? uid.replaceAll('-', '_');
  const normalizedNickname = normalizeNickname(nickname);
  const createdAt = new Date('2026-03-02T09:00:00+09:00');
  return {
    [`users/${uid}`]: {
      nickname,
      normalizedNickname,
      bio: '',
      avatarKey: null,
      roles: ['member'],
      gymIds: [],
      coachedGymIds: [],
      followerCount: 0,
      followingCount: 0,
      suspended: false,
      createdAt,
      ...profile,
    },
    [`users/${uid}/private/account`]: {
      provider: 'kakao',
      birthYear,
      termsAcceptedAt: createdAt,
      termsVersion: POLICY_EFFECTIVE_DATE,
    },
    [`users/${uid}/private/settings`]: {
      ...DEFAULT_SETTINGS,
      messagePolicy: 'everyone',
      ...settings,
    },
    [`nicknames/${normalizedNickname}`]: { userId: uid },
  };
}
