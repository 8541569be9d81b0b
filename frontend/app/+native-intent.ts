import { APP_REDIRECT_URL } from '@onetwo/domain/oauth/oauth';

/** Android also delivers the sign-in redirect to the router, which has no screen for it. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!link.path.startsWith(APP_REDIRECT_URL)) return link.path;
  return link.initial ? '/' : null;
}
