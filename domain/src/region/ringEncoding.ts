import { decode, encode } from 'vlq';

/** Encodes `[x0, y0, x1, y1, …]` as base64 VLQ differences, half the size in Hermes bytecode. */
export function encodeRing(ring: number[]): string {
  return encode(ring.map((coordinate, index) => coordinate - (ring[index - 2] ?? 0)));
}

export function decodeRing(encodedRing: string): number[] {
  const ring: number[] = [];
  for (const difference of decode(encodedRing)) ring.push((ring.at(-2) ?? 0) + difference);
  return ring;
}
