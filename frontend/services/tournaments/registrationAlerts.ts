import type { Locale } from '@onetwo/domain/account/settings';
import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { listPendingAlerts, type RegistrationAlert } from '@onetwo/domain/tournaments/registration';
import { getTournamentPath, type Tournament } from '@onetwo/domain/tournaments/tournament';
import { createFormatter } from '../../lib/format';
import { i18n } from '../../lib/i18n';
import type { LocalNotification, Notifier } from '../../lib/ports';
import { createTaskQueue } from '../common/taskQueue';

const ID_PREFIX = 'registration-';

// A slow run must not schedule what a later one has cancelled.
const runInOrder = createTaskQueue();

function createLocalNotification(
  { type, tournament, fireAt }: RegistrationAlert,
  locale: Locale,
): LocalNotification {
  const t = i18n.getFixedT(locale);
  const { formatDate, formatSeoulTime } = createFormatter(locale);
  return {
    id: `${ID_PREFIX}${type}-${tournament.id}`,
    title: t(`tournaments.alerts.${type}`),
    body: t('tournaments.alerts.body', {
      name: tournament.name,
      date: formatDate(getSeoulDate(tournament.regClosesAt)),
      time: formatSeoulTime(tournament.regClosesAt),
    }),
    path: getTournamentPath(tournament.id),
    fireAt,
    channel: 'alerts',
  };
}

/** Makes the phone's scheduled registration alerts exactly those that `favorites` call for. */
export function reconcileRegistrationAlerts(
  notifier: Notifier,
  favorites: Tournament[],
  locale: Locale,
): Promise<void> {
  return runInOrder(notifier, async () => {
    const isPermitted = (await notifier.getPermission()) === 'granted';
    const notifications = listPendingAlerts(isPermitted ? favorites : [], Date.now()).map((alert) =>
      createLocalNotification(alert, locale),
    );
    const obsoleteIds = (await notifier.listScheduledIds()).filter(
      (id) =>
        id.startsWith(ID_PREFIX) && !notifications.some((notification) => notification.id === id),
    );
    await Promise.all(obsoleteIds.map((id) => notifier.cancel(id)));
    // Scheduling an id again replaces it, which applies a moved date.
    await Promise.all(notifications.map((notification) => notifier.schedule(notification)));
  });
}
