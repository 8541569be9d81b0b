import * as z from 'zod';
import { idSchema } from '../common/document';
import { createOptionalTextSchema } from '../common/text';
import { REAL_NAME_MAX_LENGTH } from '../gyms/membership';
import { applyContentFilter } from '../moderation/contentFilter';
import { getAgeStatus } from './age';
import { nicknameSchema } from './nickname';
import { settingsSchema } from './settings';

export const nicknameInputSchema = z.object({ nickname: applyContentFilter(nicknameSchema) });

/** The server checks the age against its own clock. */
export const signUpInputSchema = nicknameInputSchema.extend({
  birthYear: z.int('account.errors.invalidBirthYear'),
  isAgeConfirmed: z.boolean(),
  hasAcceptedTerms: z.boolean().refine(Boolean, 'account.errors.termsRequired'),
  gymId: idSchema.nullable(),
  /** For the coaches of `gymId`. Ignored without a gym. */
  realName: createOptionalTextSchema(REAL_NAME_MAX_LENGTH),
  /** What the user chose as a guest. */
  settings: settingsSchema.pick({ locale: true, theme: true, textScale: true, regionCode: true }),
});
export type SignUpInput = z.infer<typeof signUpInputSchema>;

export type SignUpValues = Omit<SignUpInput, 'settings'>;
export type SignUpFormValues = Omit<SignUpValues, 'birthYear'> & { birthYear: string };

/** Accepts an underage year, because that ends the sign-up instead of asking for another year. */
export function createSignUpFormSchema(now: number): z.ZodType<SignUpValues, SignUpFormValues> {
  const birthYear = z
    .string()
    .transform(Number)
    .refine((year) => getAgeStatus(year, now) !== 'invalid', 'account.errors.invalidBirthYear');
  return signUpInputSchema
    .omit({ settings: true })
    .extend({ birthYear })
    .refine(
      (values) =>
        values.isAgeConfirmed || getAgeStatus(values.birthYear, now) !== 'needsConfirmation',
      { path: ['isAgeConfirmed'], message: 'account.errors.ageConfirmationRequired' },
    )
    .refine(({ gymId, realName }) => gymId === null || realName !== '', {
      path: ['realName'],
      message: 'common.errors.required',
    });
}
