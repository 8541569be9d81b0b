import { createWebFunctions } from '@onetwo/backend/web/functions';
import { renderPolicyPage } from '@onetwo/backend/web/policyPage';
import { POLICIES } from '@onetwo/domain/moderation/policies/policies';
import { policyIdSchema } from '@onetwo/domain/moderation/policies/policy';
import escapeHtml from 'escape-html';
import express from 'express';
import { createSettings } from '../release/exampleEnvironment';
import { startLocalServer } from '../release/localServer';
import { startOpenIdServer, type OpenIdServer } from '../release/openIdServer';
import { context } from '../support/functions';

let apple: OpenIdServer;
let server: Awaited<ReturnType<typeof startLocalServer>>;

beforeAll(async () => {
  apple = await startOpenIdServer();
  const app = express().use(express.json());
  const webFunctions = createWebFunctions(context, () => createSettings(apple.variables));
  for (const [name, handler] of Object.entries(webFunctions)) app.use(`/${name}`, handler as never);
  server = await startLocalServer(app);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => [apple, server].forEach(({ stop }) => stop()));

describe('web-policies', () => {
  const pages = policyIdSchema.options.flatMap((id) => [[id, 'ko'] as const, [id, 'en'] as const]);

  it.each(pages)("serves the app's whole %s text in %s", async (id, locale) => {
    const html = await (await fetch(`${server.url}/policies/${id}?lang=${locale}`)).text();
    const paragraphs = POLICIES[locale][id].sections.flatMap((section) => section.paragraphs);
    for (const text of [...paragraphs, 'mailto:support@example.com']) {
      expect(html).toContain(escapeHtml(text));
    }
  });

  it("follows the browser's language without the lang parameter", async () => {
    const headers = { 'Accept-Language': 'en-US,en;q=0.9' };
    const response = await fetch(`${server.url}/policies/terms`, { headers });
    expect(await response.text()).toContain('<html lang="en">');
  });

  it('returns 404 for an unknown page', async () => {
    expect((await fetch(`${server.url}/policies/unknown`)).status).toBe(404);
  });

  it('renders markup in a value as text', () => {
    expect(renderPolicyPage('terms', 'ko', '"><b>@example.com')).not.toContain('<b>');
  });
});

describe('web-authorizationCallback', () => {
  async function getLocation(query: string) {
    const url = `${server.url}/authorizationCallback?${query}`;
    return (await fetch(url, { redirect: 'manual' })).headers.get('Location');
  }

  it('passes the code and the state to the app', async () => {
    expect(await getLocation('code=a%2Fb%26c&state=1')).toBe(
      'onetwo://oauth?code=a%2Fb%26c&state=1',
    );
  });

  it('passes a cancellation to the app', async () => {
    expect(await getLocation('error=access_denied')).toBe('onetwo://oauth?error=access_denied');
  });

  it('ignores a destination in the request', async () => {
    expect(await getLocation('code=1&redirect_uri=https://example.com')).toBe(
      'onetwo://oauth?code=1',
    );
  });
});

describe('web-appleNotifications', () => {
  beforeEach(() => {
    const providerData = [{ providerId: 'apple.com', uid: 'apple-user' }];
    jest.spyOn(context.auth, 'revokeRefreshTokens');
    return context.auth.importUsers([{ uid: 'alice', providerData }]);
  });

  async function postEvent(type: string, audience = createSettings().APPLE_BUNDLE_ID) {
    const claims = { aud: audience, events: JSON.stringify({ type, sub: 'apple-user' }) };
    const payload = await apple.issuer.buildToken({
      scopesOrTransform: (_header, tokenPayload) => Object.assign(tokenPayload, claims),
    });
    return fetch(`${server.url}/appleNotifications`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ payload }),
    });
  }

  it('ends the sessions of a member who revoked consent', async () => {
    await postEvent('consent-revoked');
    expect(context.auth.revokeRefreshTokens).toHaveBeenCalledWith('alice');
  });

  it('only acknowledges an e-mail event', async () => {
    expect((await postEvent('email-disabled')).status).toBe(200);
    expect(context.auth.revokeRefreshTokens).not.toHaveBeenCalled();
  });

  it("refuses another app's event", async () => {
    expect((await postEvent('consent-revoked', 'com.example.other')).status).toBe(400);
    expect(context.auth.revokeRefreshTokens).not.toHaveBeenCalled();
  });
});
