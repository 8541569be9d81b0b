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
