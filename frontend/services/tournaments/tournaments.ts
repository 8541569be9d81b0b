import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { addCalendarDays } from '@onetwo/domain/common/days';
import { boutSchema, type Bout } from '@onetwo/domain/tournaments/bout';
import {
  TOURNAMENT_MAX_DAYS,
  tournamentSchema,
  type Tournament,
} from '@onetwo/domain/tournaments/tournament';
import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { FirebaseClients } from '../../lib/ports';
import { fetchDocuments, parseSnapshot, watchDocument, type Subscribe } from '../common/documents';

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

/** Parses only the changed documents: a result would otherwise parse all of a tournament's bouts. */
export function watchBouts(
  { firestore }: FirebaseClients,
  tournamentId: string,
): Subscribe<Bout[]> {
  return (onData, onError) => {
    const boutsById = new Map<string, Bout>();
    function applySnapshot(snapshot: QuerySnapshot): void {
      for (const { type, doc: changed } of snapshot.docChanges()) {
        const bout = type === 'removed' ? null : parseSnapshot(changed, boutSchema);
        if (bout) boutsById.set(changed.id, bout);
        else boutsById.delete(changed.id);
      }
      // Offline, the first snapshot is empty and would erase the cached bouts.
      if (!snapshot.metadata.fromCache) onData([...boutsById.values()]);
    }
    const reference = collection(firestore, 'tournaments', tournamentId, 'bouts');
    return onSnapshot(reference, { includeMetadataChanges: true }, applySnapshot, onError);
  };
}
