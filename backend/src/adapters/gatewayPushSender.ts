import { deviceSchema } from '@onetwo/domain/notifications/device';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { fetchDocuments } from '../common/documents';
import type { PushSender } from '../common/ports';
import type { SettingsReader } from '../settings';
import { assertSuccess, fetchWithTimeout } from './http';

const gatewayResponseSchema = z.object({ invalidTokens: z.array(z.string()) });

/** Sends one request for all of a member's devices. `docs/push-gateway.md` is the protocol. */
export function createGatewayPushSender(
  firestore: Firestore,
  readSettings: SettingsReader,
): PushSender {
  return {
    async send(userId, payload) {
      const collection = firestore.collection(`users/${userId}/devices`);
      const devices = await fetchDocuments(collection, deviceSchema);
      if (devices.length === 0) return;

      const { PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN } = readSettings();
      const response = await fetchWithTimeout(PUSH_GATEWAY_URL, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${PUSH_GATEWAY_TOKEN}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({
          devices: devices.map(({ token, platform }) => ({ token, platform })),
          notification: payload,
        }),
      });
      assertSuccess(response, 'Push gateway request');

      const { invalidTokens } = gatewayResponseSchema.parse(await response.json());
      const invalidDevices = devices.filter(({ token }) => invalidTokens.includes(token));
      await Promise.all(invalidDevices.map(({ id }) => collection.doc(id).delete()));
    },
  };
}
