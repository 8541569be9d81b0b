import type { BackendContext } from '../common/context';
import { defineTrigger, type FunctionGroup } from '../common/triggers';
import { pushNotification } from './pushNotification';
import { removeSupersededDevices } from './removeSupersededDevices';

export function createNotificationsFunctions(context: BackendContext): FunctionGroup {
  return {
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
