import { getSeoulDate } from '../common/calendar';
import { DAY_MS } from '../common/durations';
import { countDaysBetween, type Tournament } from './tournament';

const CLOSING_ALERT_LEAD_MS = DAY_MS;
/** iOS holds 64 pending notifications, and the round timer needs the rest. */
const MAX_SCHEDULED_ALERTS = 30;

/** `dayCount` is the number of Seoul calendar days until registration opens or closes. */
type RegistrationStatus = { state: 'upcoming' | 'open'; dayCount: number } | { state: 'closed' };

export function getRegistrationStatus(tournament: Tournament, now: number): RegistrationStatus {
  if (now >= tournament.regClosesAt) return { state: 'closed' };
  const isOpen = now >= tournament.regOpensAt;
  const nextChangeAt = isOpen ? tournament.regClosesAt : tournament.regOpensAt;
  return {
    state: isOpen ? 'open' : 'upcoming',
    dayCount: countDaysBetween(getSeoulDate(now), getSeoulDate(nextChangeAt)),
  };
}

export interface RegistrationAlert {
  type: 'registrationOpened' | 'registrationClosing';
  tournament: Tournament;
  fireAt: number;
}

/** Omits the closing alert if it would not come after the opening. */
export function listRegistrationAlerts(tournament: Tournament): RegistrationAlert[] {
  if (tournament.status === 'cancelled') return [];
  const closingAlertAt = tournament.regClosesAt - CLOSING_ALERT_LEAD_MS;
  const alerts: RegistrationAlert[] = [
    { type: 'registrationOpened', tournament, fireAt: tournament.regOpensAt },
  ];
  if (closingAlertAt > tournament.regOpensAt) {
    alerts.push({ type: 'registrationClosing', tournament, fireAt: closingAlertAt });
  }
  return alerts;
}

/** Returns the soonest future alerts of `favorites`, as many as a phone may hold. */
export function listPendingAlerts(favorites: Tournament[], now: number): RegistrationAlert[] {
  return favorites
    .flatMap(listRegistrationAlerts)
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_ALERTS);
}
