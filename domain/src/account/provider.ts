import * as z from 'zod';

export const providerSchema = z.enum(['kakao', 'naver', 'google', 'apple']);
export type Provider = z.infer<typeof providerSchema>;

/** What the app holds after the user approved it on the provider's page. */
export const authorizationGrantSchema = z.object({
  provider: providerSchema,
  code: z.string().min(1).max(4096),
  codeVerifier: z.string().max(128),
  state: z.string().max(256),
  rawNonce: z.string().min(1).max(256),
});
export type AuthorizationGrant = z.infer<typeof authorizationGrantSchema>;

/** What `account-exchangeAuthorizationGrant` returns for the app to sign in to Firebase with. */
export type SignInToken =
  { kind: 'customToken'; customToken: string } | { kind: 'idToken'; idToken: string };
