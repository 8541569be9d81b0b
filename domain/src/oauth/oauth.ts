import type { Provider } from '../account/provider';

/** The only address that the callback Function redirects to. `app.json` registers its scheme. */
export const APP_REDIRECT_URL = 'onetwo://oauth';

/** Each publishes its endpoints at `/.well-known/openid-configuration`. */
export const PROVIDER_ISSUERS: Record<Provider, string> = {
  kakao: 'https://kauth.kakao.com',
  naver: 'https://nid.naver.com',
  google: 'https://accounts.google.com',
  apple: 'https://appleid.apple.com',
};

/** Apple does not implement PKCE. There the nonce alone ties a code to the app that asked for it. */
export function supportsPkce(provider: Provider): boolean {
  return provider !== 'apple';
}
