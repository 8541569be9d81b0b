import * as z from 'zod';
import { normalizeText } from '../common/text';

export const NICKNAME_MIN_LENGTH = 2;
export const NICKNAME_MAX_LENGTH = 16;

export const nicknameSchema = z
  .string()
  .normalize('NFC')
  .trim()
  .min(NICKNAME_MIN_LENGTH, 'account.errors.nicknameLength')
  .max(NICKNAME_MAX_LENGTH, 'account.errors.nicknameLength')
  .regex(/^[가-힣A-Za-z0-9_]*$/, 'account.errors.nicknameCharacters')
  // The normalized nickname is a document id, and Firestore reserves ids of the form __x__.
  .refine((nickname) => !/^__.*__$/.test(nickname), 'account.errors.nicknameTaken');

/** Returns the form in which nicknames are unique. */
export function normalizeNickname(nickname: string): string {
  return normalizeText(nickname).toLowerCase();
}

/** Returns whether `nickname` would let a member pass for the service's staff. */
export function isReservedNickname(nickname: string): boolean {
  return /운영(자|팀|진)|관리자|(?<![a-z])(admin|operator|moderator)/.test(
    normalizeNickname(nickname),
  );
}
