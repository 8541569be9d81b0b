import * as z from 'zod';

/** Matches all but spaces, control and format characters, Hangul fillers and the Braille blank. */
const VISIBLE_CHARACTER = /[^\p{Z}\p{Cc}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Returns `text` as it is stored: NFC-normalized and trimmed. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Returns the length that limits apply to: UTF-16 units, like `size()` in Firestore rules. */
export function getTextLength(text: string): number {
  return normalizeText(text).length;
}

/** Creates the schema of a text field that may be empty. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  // zod's max() counts code points, so it would accept emoji that the rules refuse.
  return z
    .string()
    .normalize('NFC')
    .trim()
    .refine((text) => text.length <= maxLength, 'common.errors.tooLong');
}

/** Creates the schema of a text field that needs at least one visible character. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).regex(VISIBLE_CHARACTER, 'common.errors.required');
}
