import * as z from 'zod';

export const POLICY_EFFECTIVE_DATE = '2027-01-10';

export const policyIdSchema = z.enum([
  'terms',
  'privacy',
  'community',
  'childSafety',
  'accountDeletion',
]);
export type PolicyId = z.infer<typeof policyIdSchema>;

/** Plain text. The app and the web pages both print the support address under it. */
export interface Policy {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}
