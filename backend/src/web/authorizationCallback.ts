import { APP_REDIRECT_URL } from '@onetwo/domain/oauth/oauth';

const FORWARDED_PARAMETERS = ['code', 'state', 'error'];

/**
 * Returns where to send the browser with a provider's response. Providers require an HTTPS
 * callback, and nothing in the request can change the destination. The app checks `state`.
 */
export function getAppRedirectUrl(parameters: Record<string, unknown>): string {
  const query = new URLSearchParams();
  for (const name of FORWARDED_PARAMETERS) {
    const value = parameters[name];
    if (typeof value === 'string') query.set(name, value);
  }
  return `${APP_REDIRECT_URL}?${query}`;
}
