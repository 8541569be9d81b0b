import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { logError } from '../../lib/logError';
import { reconcileRegistrationAlerts } from '../../services/tournaments/registrationAlerts';
import { useSettingsStore } from '../../store/settingsStore';
import { useServices } from '../common/useServices';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useFavoriteIds } from './useFavorites';
import { useTournaments } from './useTournaments';

/** Reconciles the phone's registration alerts on launch, on foreground and after any change. */
export function useRegistrationAlerts(): void {
  const { notifier } = useServices();
  const locale = useSettingsStore((settings) => settings.locale);
  const isSwitchedOn = useSettingsStore(({ notifications }) => notifications.tournaments);
  const { status: permissionStatus } = useNotificationPermission();
  const favoriteIds = useFavoriteIds();
  const hasAlerts = isSwitchedOn && favoriteIds?.length !== 0;
  const { data: tournaments } = useTournaments({
    isEnabled: hasAlerts && favoriteIds !== undefined,
  });
  const queueRef = useRef(Promise.resolve());

  useEffect(() => {
    const favorites = hasAlerts
      ? favoriteIds && tournaments?.filter(({ id }) => favoriteIds.includes(id))
      : [];
    // Until both lists are known, the alerts of the last launch stay.
    if (!favorites) return undefined;

    // Runs are queued, so that a slow one cannot schedule what a later one has cancelled.
    const enqueueRun = (): void => {
      queueRef.current = queueRef.current
        .then(() => reconcileRegistrationAlerts(notifier, favorites, locale))
        .catch((error) => logError('Reconciling registration alerts failed', error));
    };
    enqueueRun();
    return focusManager.subscribe((isFocused) => isFocused && enqueueRun());
  }, [notifier, hasAlerts, favoriteIds, tournaments, locale, permissionStatus]);
}
