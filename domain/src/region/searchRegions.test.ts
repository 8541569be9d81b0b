import { REGIONS } from './regions';
import { listProvinceRegions, searchRegions } from './searchRegions';

function searchCodes(query: string): string[] {
  return searchRegions(query).map(({ code }) => code);
}

describe('searchRegions', () => {
  it.each(['해운대', '부산 해운', 'ㅎㅇㄷㄱ', 'haeundae', 'Haeundae-gu, Busan', 'haeundae gu'])(
    'finds Haeundae by %s',
    (query) => {
      expect(searchCodes(query)).toEqual(['26350']);
    },
  );

  it('lists every district of a province', () => {
    expect(searchCodes('제주')).toEqual(['50110', '50130']);
  });

  it('lists every region for an empty query', () => {
    expect(searchRegions('')).toEqual(REGIONS);
  });
});

describe('listProvinceRegions', () => {
  it.each([
    ['ko', ['서귀포시', '제주시']],
    ['en', ['Jeju-si', 'Seogwipo-si']],
  ] as const)('sorts by the name in %s', (locale, expectedNames) => {
    expect(listProvinceRegions('50', locale).map(({ name }) => name[locale])).toEqual(
      expectedNames,
    );
  });
});
