import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { logError } from '../../lib/logError';
import { registerDevice } from '../../services/notifications/devices';
import { markPathRead } from '../../services/notifications/notifications';
import { useUid } from '../account/useSession';
import { useIsOnline } from '../common/useIsOnline';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the member's push token registered, and opens the target of every tapped notification. */
export function usePushNotifications(): void {
  const services = useServices();
  const uid = useUid();
  const isOnline = useIsOnline();
  const { status } = useNotificationPermission();

  useEffect(() => {
    if (uid === null || status !== 'granted' || !isOnline) return;
    registerDevice(services, uid).catch((error) =>
      logError('Registering the push token failed', error),
    );
  }, [services, uid, status, isOnline]);

  useEffect(
    () =>
      services.notifier.subscribeToTaps((path) => {
        router.navigate(path as Href);
        if (uid === null) return;
        markPathRead(services, uid, path).catch((error) =>
          logError('Marking a tapped notification as read failed', error),
        );
      }),
    [services, uid],
  );
}
