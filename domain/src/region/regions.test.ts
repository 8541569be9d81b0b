import boundaries from './boundaries.generated.json';
import { getRegionName, REGIONS } from './regions';

describe('REGIONS', () => {
  it('names every district that has a boundary, once', () => {
    expect(REGIONS.map(({ code }) => code).sort()).toEqual(boundaries.map(({ code }) => code));
  });
});

describe('getRegionName', () => {
  it('puts the province first in Korean', () => {
    expect(getRegionName('11110', 'ko')).toBe('서울 종로구');
  });

  it('puts the province last in English', () => {
    expect(getRegionName('11110', 'en')).toBe('Jongno-gu, Seoul');
  });

  it('names Sejong once', () => {
    expect(getRegionName('36110', 'ko')).toBe('세종시');
  });

  it('returns null for an unknown code', () => {
    expect(getRegionName('99999', 'ko')).toBeNull();
  });
});
