import {
  compareBouts,
  CORNERS,
  getEntrant,
  listEntrants,
  type Bout,
  type Corner,
  type Entrant,
} from './bout';

/** Who is looking at the bouts. A guest has no uid, no claim and no gym. */
export interface Viewer {
  uid: string | null;
  claimedEntrantId: string | null;
  gymIds: readonly string[];
}

export function isOwnEntrant(entrant: Entrant | null, viewer: Viewer): boolean {
  if (!entrant || viewer.uid === null) return false;
  return entrant.userId === viewer.uid || entrant.id === viewer.claimedEntrantId;
}

export function isGymEntrant(entrant: Entrant | null, viewer: Viewer): boolean {
  return viewer.gymIds.some((gymId) => gymId === entrant?.gymId);
}

export function findOwnCorner(bout: Bout, viewer: Viewer): Corner | null {
  return CORNERS.find((corner) => isOwnEntrant(getEntrant(bout, corner), viewer)) ?? null;
}

export function isGymBout(bout: Bout, viewer: Viewer): boolean {
  return listEntrants(bout).some((entrant) => isGymEntrant(entrant, viewer));
}

export function listOwnBouts(bouts: Bout[], viewer: Viewer): Bout[] {
  return bouts.filter((bout) => findOwnCorner(bout, viewer) !== null).sort(compareBouts);
}
