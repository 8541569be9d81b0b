import { FUNCTIONS_REGION } from '@onetwo/domain/common/functions';
import { onRequest } from 'firebase-functions/https';
import type { BackendContext } from '../common/context';
import type { FunctionGroup } from '../common/triggers';
import type { SettingsReader } from '../settings';
import { handleAppleNotification } from './appleNotification';
import { getAppRedirectUrl } from './authorizationCallback';
import { servePolicy } from './servePolicy';

/** The endpoints that browsers and sign-in providers call. */
export function createWebFunctions(
  { auth }: BackendContext,
  readSettings: SettingsReader,
): FunctionGroup {
  const options = { region: FUNCTIONS_REGION, invoker: 'public' };
  return {
    policies: onRequest(options, (request, response) => {
      servePolicy(request, response, readSettings().SUPPORT_EMAIL);
    }),
    authorizationCallback: onRequest(options, (request, response) => {
      response.set('Cache-Control', 'no-store').redirect(getAppRedirectUrl(request.query));
    }),
    appleNotifications: onRequest(options, async (request, response) => {
      response.sendStatus(await handleAppleNotification(auth, readSettings(), request.body));
    }),
  };
}
