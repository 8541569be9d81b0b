import type { Auth } from 'firebase-admin/auth';
import { errors } from 'jose';
import * as z from 'zod';
import { discoverIssuer } from '../adapters/openIdIssuer';
import type { Settings } from '../settings';

/** Apple's events other than these concern e-mail forwarding, which the app does not use. */
const SESSION_ENDING_EVENTS = ['consent-revoked', 'account-delete', 'account-deleted'];

const requestSchema = z.object({ payload: z.string() });
const eventSchema = z.object({ type: z.string(), sub: z.string() });

/** Returns null if Apple did not sign the request for this app. */
async function verifyEvent(
  settings: Settings,
  body: unknown,
): Promise<z.infer<typeof eventSchema> | null> {
  const request = requestSchema.safeParse(body);
  if (!request.success) return null;
  const issuer = await discoverIssuer(settings.APPLE_ISSUER);
  try {
    const audiences = [settings.APPLE_BUNDLE_ID, settings.APPLE_CLIENT_ID];
    const { events } = await issuer.verifyToken(request.data.payload, audiences);
    const event: unknown = typeof events === 'string' ? JSON.parse(events) : events;
    return eventSchema.safeParse(event).data ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** Signs a member out everywhere when their Apple sign-in ends. Returns the HTTP status. */
export async function handleAppleNotification(
  auth: Auth,
  settings: Settings,
  body: unknown,
): Promise<number> {
  const event = await verifyEvent(settings, body);
  if (!event) return 400;
  if (SESSION_ENDING_EVENTS.includes(event.type)) {
    const { users } = await auth.getUsers([{ providerId: 'apple.com', providerUid: event.sub }]);
    await Promise.all(users.map(({ uid }) => auth.revokeRefreshTokens(uid)));
  }
  return 200;
}
