import { deviceRegistrationSchema } from '@onetwo/domain/notifications/device';
import { defineCallable } from '../common/callable';
import type { BackendContext } from '../common/context';
import { defineTrigger, type FunctionGroup } from '../common/triggers';
import { pushNotification } from './pushNotification';
import { removeSupersededDevices } from './removeSupersededDevices';
import { unregisterDevice } from './unregisterDevice';

export function createNotificationsFunctions(context: BackendContext): FunctionGroup {
  return {
    unregisterDevice: defineCallable(context, 'public', deviceRegistrationSchema, unregisterDevice),
    onNotificationWritten: defineTrigger(
      context,
      'users/{uid}/notifications/{notificationId}',
      pushNotification,
    ),
    onDeviceWritten: defineTrigger(
      context,
      'users/{uid}/devices/{deviceId}',
      removeSupersededDevices,
    ),
  };
}
