import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { boutSchema, type Bout } from '@onetwo/domain/tournaments/bout';
import {
  addCalendarDays,
  TOURNAMENT_MAX_DAYS,
  tournamentSchema,
  type Tournament,
} from '@onetwo/domain/tournaments/tournament';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocuments, watchDocument, watchDocuments, type Subscribe } from '../common/documents';

/** A month's grid also shows up to 6 days of the month before and of the month after. */
const GRID_MARGIN_DAYS = 6;
const RECENT_TOURNAMENT_COUNT = 200;

async function fetchTournaments(
  { firestore }: FirebaseClients,
  ...constraints: QueryConstraint[]
): Promise<Tournament[]> {
  const tournaments = await fetchDocuments(
    query(collection(firestore, 'tournaments'), ...constraints),
    tournamentSchema,
  );
  return tournaments.sort(
    (first, second) => Date.parse(first.startDate) - Date.parse(second.startDate),
  );
}

function createEndsFromMonthFilter(month: string): QueryConstraint {
  return where('endDate', '>=', addCalendarDays(`${month}-01`, -GRID_MARGIN_DAYS));
}

export function getSeoulMonth(instant: number): string {
  return getSeoulDate(instant).slice(0, 7);
}

/** This month's tournaments and all later ones, in date order. */
export function fetchCurrentTournaments(clients: FirebaseClients): Promise<Tournament[]> {
  return fetchTournaments(clients, createEndsFromMonthFilter(getSeoulMonth(Date.now())));
}

/** The tournaments on the grid of `month` (`YYYY-MM`), and possibly a few just after it. */
export function fetchMonthTournaments(
  clients: FirebaseClients,
  month: string,
): Promise<Tournament[]> {
  const lastEndDate = addCalendarDays(`${month}-01`, 31 + GRID_MARGIN_DAYS + TOURNAMENT_MAX_DAYS);
  return fetchTournaments(
    clients,
    createEndsFromMonthFilter(month),
    where('endDate', '<=', lastEndDate),
  );
}

export function fetchRecentTournaments(clients: FirebaseClients): Promise<Tournament[]> {
  return fetchTournaments(clients, orderBy('endDate', 'desc'), limit(RECENT_TOURNAMENT_COUNT));
}

export function watchTournament(
  { firestore }: FirebaseClients,
  tournamentId: string,
): Subscribe<Tournament | null> {
  return watchDocument(doc(firestore, 'tournaments', tournamentId), tournamentSchema);
}

export function watchBouts(
  { firestore }: FirebaseClients,
  tournamentId: string,
): Subscribe<Bout[]> {
  return watchDocuments(collection(firestore, 'tournaments', tournamentId, 'bouts'), boutSchema);
}
