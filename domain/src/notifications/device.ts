import * as z from 'zod';
import { idSchema } from '../common/document';

/** `users/{uid}/devices/{id}`. `token` is an FCM token on Android and an APNs token on iOS. */
export const deviceSchema = z.object({
  id: idSchema,
  token: z.string().min(1),
  platform: z.enum(['ios', 'android']),
});
