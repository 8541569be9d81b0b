import type { Locale } from '../account/settings';
import { createSearchMatcher } from '../common/hangulSearch';
import { REGIONS, type Region } from './regions';

/** Matches the name in either language, with or without its province. */
export function searchRegions(query: string): Region[] {
  const matchesQuery = createSearchMatcher(query.replace(/[-,]/g, ''));
  return REGIONS.filter(({ name, province }) =>
    [`${province.ko} ${name.ko}`, `${name.en} ${province.en}`].some((text) =>
      matchesQuery(text.replaceAll('-', '')),
    ),
  );
}

/** Lists a province's regions in alphabetical order. Hangul's code points are in that order. */
export function listProvinceRegions(provinceCode: string, locale: Locale): Region[] {
  return REGIONS.filter(({ code }) => code.startsWith(provinceCode)).sort((first, second) =>
    first.name[locale] < second.name[locale] ? -1 : 1,
  );
}
