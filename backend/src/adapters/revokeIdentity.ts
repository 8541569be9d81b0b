import * as z from 'zod';
import type { ProviderIdentity } from '../common/ports';
import type { Settings } from '../settings';
import { assertSuccess, fetchWithTimeout } from './http';
import { discoverIssuer } from './openIdIssuer';
import { getProviderCredentials } from './providerCredentials';

/** Kakao's error for a user who is not linked to the app. */
const kakaoUnlinkedSchema = z.object({ code: z.literal(-101) });

/** Google's and Apple's errors for a token that has expired or is already revoked. */
const tokenRevokedSchema = z.object({ error: z.enum(['invalid_token', 'invalid_grant']) });

async function assertRevoked(response: Response, alreadyRevokedSchema: z.ZodType): Promise<void> {
  const body: unknown = await response.json().catch(() => null);
  if (!alreadyRevokedSchema.safeParse(body).success) assertSuccess(response, 'Revocation');
}

async function unlinkKakaoUser(settings: Settings, subject: string): Promise<void> {
  const response = await fetchWithTimeout(`${settings.KAKAO_API_URL}/v1/user/unlink`, {
    method: 'POST',
    headers: { Authorization: `KakaoAK ${settings.KAKAO_ADMIN_KEY}` },
    body: new URLSearchParams({ target_id_type: 'user_id', target_id: subject }),
  });
  await assertRevoked(response, kakaoUnlinkedSchema);
}

/** Ends the app's link to the user's provider account. Succeeds if it has already ended. */
export async function revokeIdentity(
  settings: Settings,
  { provider, subject, refreshToken }: ProviderIdentity,
): Promise<void> {
  if (provider === 'kakao') return unlinkKakaoUser(settings, subject);
  if (refreshToken === null) return;

  const { issuerUrl, clientId, clientSecret } = await getProviderCredentials(settings, provider);
  const { revocationEndpoint } = await discoverIssuer(issuerUrl);
  if (!revocationEndpoint) throw new Error(`Issuer ${issuerUrl} has no revocation_endpoint`);
  const response = await fetchWithTimeout(revocationEndpoint, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: clientId,
      client_secret: clientSecret,
      token: refreshToken,
      token_type_hint: 'refresh_token',
    }),
  });
  await assertRevoked(response, tokenRevokedSchema);
}
