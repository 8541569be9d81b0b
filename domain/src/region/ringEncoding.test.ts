import { decodeRing, encodeRing } from './ringEncoding';

it('decodes an encoded ring to the same coordinates', () => {
  const ring = [1270231, 375780, 1270218, 375789, 1270218, 375701, 1270231, 375780];
  expect(decodeRing(encodeRing(ring))).toEqual(ring);
});
