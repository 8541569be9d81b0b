import { decodeRing } from './ringEncoding';

/** Boundaries are integers in units of about 40 metres, under their simplification tolerance. */
export const UNITS_PER_DEGREE = 2500;

interface Boundary {
  code: string;
  /** Closed rings, outlines and holes alike, each from `encodeRing`. */
  rings: string[];
}

function loadBoundaries(): Boundary[] {
  // Unlike an import, this is evaluated on first use and not at launch.
  return require('./boundaries.generated.json');
}

/** Counts the edges of `ring` that a ray from the point towards the east crosses. */
function countCrossings(ring: number[], x: number, y: number): number {
  let crossingCount = 0;
  for (let index = 0; index + 3 < ring.length; index += 2) {
    const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = ring.slice(index, index + 4);
    const spansLatitude = y0 > y !== y1 > y;
    if (spansLatitude && x < x0 + ((y - y0) / (y1 - y0)) * (x1 - x0)) crossingCount += 1;
  }
  return crossingCount;
}

/** Returns the 5-digit code of the district at the position, or null at sea or abroad. */
export function findRegionCode(latitude: number, longitude: number): string | null {
  const x = longitude * UNITS_PER_DEGREE;
  const y = latitude * UNITS_PER_DEGREE;
  const boundary = loadBoundaries().find(
    ({ rings }) =>
      rings.reduce((total, ring) => total + countCrossings(decodeRing(ring), x, y), 0) % 2 === 1,
  );
  return boundary?.code ?? null;
}
