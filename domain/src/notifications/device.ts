import * as z from 'zod';
import { idSchema } from '../common/document';

/** `users/{uid}/devices/{id}`. `token` is an FCM token on Android and an APNs token on iOS. */
export const deviceSchema = z.object({
  id: idSchema,
  token: z.string().min(1),
  platform: z.enum(['ios', 'android']),
});

/** Names a device document. Only the account's own phones can know its random `deviceId`. */
export const deviceRegistrationSchema = z.object({ userId: idSchema, deviceId: idSchema });
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
