import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { logError } from '../../lib/logError';
import { syncDeviceRegistration } from '../../services/notifications/devices';
import { markPathRead } from '../../services/notifications/notifications';
import { answerConfirmation } from '../../store/dialogStore';
import { useUid } from '../account/useSession';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the member's push token registered, and opens the target of every tapped notification. */
export function usePushNotifications(): void {
  const services = useServices();
  const uid = useUid();
  const { dismissAll } = useBottomSheetModal();
  const { status } = useNotificationPermission();

  // A query runs again after a failure: on reconnecting, and on returning to the app.
  useQuery({
    queryKey: ['deviceRegistration', uid, status === 'granted'],
    queryFn: () => syncDeviceRegistration(services, uid).then(() => null),
    staleTime: Infinity,
    gcTime: 0,
    retry: 3,
  });

  const openTarget = useEffectEvent((path: string) => {
    // An open sheet or dialog would cover the target.
    dismissAll();
    answerConfirmation(false);
    router.navigate(path as Href);
    if (uid === null) return;
    markPathRead(services, uid, path).catch((error) =>
      logError('Marking a tapped notification as read failed', error),
    );
  });

  useEffect(() => services.notifier.subscribeToTaps((path) => openTarget(path)), [services]);
}
