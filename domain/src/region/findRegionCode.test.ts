import { findRegionCode } from './findRegionCode';

describe('findRegionCode', () => {
  it.each([
    ['Seoul City Hall', 37.5663, 126.9779, '11140'],
    ['COEX', 37.5116, 127.0593, '11680'],
    ['Haeundae Station', 35.1636, 129.1588, '26350'],
    ['Jeju City Hall', 33.4996, 126.5312, '50110'],
    ['Ulleungdo', 37.5, 130.87, '47940'],
  ])('returns the district of %s', (_name, latitude, longitude, expectedCode) => {
    expect(findRegionCode(latitude, longitude)).toBe(expectedCode);
  });

  it("returns the city's code inside a non-autonomous gu", () => {
    expect(findRegionCode(37.3947, 127.1112)).toBe('41130');
  });

  it('returns the merged province code in Gwangju', () => {
    expect(findRegionCode(35.1601, 126.8514)).toBe('12240');
  });

  it.each([
    ['Incheon Airport', 37.4602, 126.4407, '28155'],
    ['Dongincheon Station', 37.4753, 126.6327, '28125'],
    ['Cheongna', 37.5335, 126.6478, '28275'],
    ['Geomdan Sageori Station', 37.6019, 126.6571, '28290'],
  ])('returns the 2026 Incheon district of %s', (_name, latitude, longitude, expectedCode) => {
    expect(findRegionCode(latitude, longitude)).toBe(expectedCode);
  });

  it.each([
    ['the Yellow Sea', 36, 125],
    ['Tokyo', 35.68, 139.77],
    ['a position that is not a number', Number.NaN, Number.NaN],
  ])('returns null for %s', (_name, latitude, longitude) => {
    expect(findRegionCode(latitude, longitude)).toBeNull();
  });
});
