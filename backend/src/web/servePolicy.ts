import { localeSchema } from '@onetwo/domain/account/settings';
import { policyIdSchema } from '@onetwo/domain/moderation/policies/policy';
import type { HttpsFunction } from 'firebase-functions/https';
import { renderPolicyPage } from './policyPage';

type HandlerParameters = Parameters<HttpsFunction>;

/** Serves `/{policyId}?lang=`. Without `lang`, the browser's language decides. */
export function servePolicy(
  request: HandlerParameters[0],
  response: HandlerParameters[1],
  supportEmail: string,
): void {
  const policyId = policyIdSchema.safeParse(request.path.slice(1)).data;
  if (!policyId) {
    response.sendStatus(404);
    return;
  }
  const language = request.query.lang ?? request.acceptsLanguages(localeSchema.options);
  response
    .set({
      'Cache-Control': 'public, max-age=3600',
      'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
      Vary: 'Accept-Language',
    })
    .send(renderPolicyPage(policyId, localeSchema.catch('en').parse(language), supportEmail));
}
