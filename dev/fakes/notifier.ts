import type { LocalNotification, Notifier, PermissionStatus } from '@onetwo/frontend/lib/ports';

export interface FakeNotifier extends Notifier {
  scheduled: Map<string, LocalNotification>;
  permission: PermissionStatus;
  /** What the user chooses when the system asks. */
  permissionResponse: PermissionStatus;
  /** Taps a notification. Before the app subscribes, this is the tap that launches it. */
  tapNotification(path: string): void;
}

/** Records notifications and shows none. */
export function createFakeNotifier(): FakeNotifier {
  let tapListener: ((path: string) => void) | null = null;
  let launchPath: string | null = null;

  const notifier: FakeNotifier = {
    scheduled: new Map(),
    permission: 'undetermined',
    permissionResponse: 'granted',
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.permissionResponse;
      return notifier.permission;
    },
    schedule: async (notification) => void notifier.scheduled.set(notification.id, notification),
    cancel: async (id) => void notifier.scheduled.delete(id),
    listScheduledIds: async () => [...notifier.scheduled.keys()],
    getPushToken: async () => ({ token: 'fake-push-token', platform: 'android' }),
    deletePushToken: async () => {},
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchPath !== null) listener(launchPath);
      launchPath = null;
      return () => {
        tapListener = null;
      };
    },
    tapNotification(path) {
      if (tapListener) tapListener(path);
      else launchPath = path;
    },
  };
  return notifier;
}
