import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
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

  useEffect(() => {
    const favorites = hasAlerts
      ? favoriteIds && tournaments?.filter(({ id }) => favoriteIds.includes(id))
      : [];
    // Until both lists are known, the alerts of the last launch stay.
    if (!favorites) return undefined;

    const reconcileAlerts = (): void => {
      reconcileRegistrationAlerts(notifier, favorites, locale).catch((error) =>
        logError('Reconciling registration alerts failed', error),
      );
    };
    reconcileAlerts();
    return focusManager.subscribe((isFocused) => isFocused && reconcileAlerts());
  }, [notifier, hasAlerts, favoriteIds, tournaments, locale, permissionStatus]);
}
