// What separates the source package's districts from the codes in force since 2026-07-01.

// prettier-ignore
const RENUMBERED_CODES: Record<string, string> = {
  // Gwangju and Jeonnam merged into province 12.
  29110: '12210', 29140: '12240', 29155: '12270', 29170: '12300', 29200: '12330', 46110: '12110',
  46130: '12130', 46150: '12150', 46170: '12170', 46230: '12190', 46710: '12710', 46720: '12720',
  46730: '12730', 46770: '12740', 46780: '12750', 46790: '12760', 46800: '12770', 46810: '12780',
  46820: '12790', 46830: '12800', 46840: '12810', 46860: '12820', 46870: '12830', 46880: '12840',
  46890: '12850', 46900: '12860', 46910: '12870',
  // Incheon. `SPLIT_AREAS` takes Yeongjong and Geomdan out of these.
  28110: '28125', 28140: '28125', 28260: '28275',
};

/** The part of district `fromCode` inside `ring` (longitude, latitude) became `toCode`. */
// prettier-ignore
export const SPLIT_AREAS = [
  {
    // The islands west of the harbour channel.
    fromCode: '28125',
    toCode: '28155',
    ring: [[126.3, 37.3], [126.57, 37.3], [126.587, 37.48], [126.6, 37.5], [126.59, 37.55], [126.3, 37.55], [126.3, 37.3]],
  },
  {
    // North of the Ara canal, approximately.
    fromCode: '28275',
    toCode: '28290',
    ring: [[126.5, 37.56], [126.605, 37.558], [126.64, 37.569], [126.675, 37.572], [126.75, 37.576], [126.75, 37.7], [126.5, 37.7], [126.5, 37.56]],
  },
];

/** Cities whose non-autonomous gu count as one region, by the first four digits of their codes. */
// prettier-ignore
const CITY_NAMES: Record<string, string> = {
  4111: '수원시', 4113: '성남시', 4117: '안양시', 4119: '부천시', 4127: '안산시', 4128: '고양시',
  4146: '용인시', 4311: '청주시', 4413: '천안시', 4711: '포항시', 4812: '창원시', 5211: '전주시',
};

/** New districts, and those that the source names with their province. */
// prettier-ignore
const DISTRICT_NAMES: Record<string, string> = {
  28125: '제물포구', 28155: '영종구', 28275: '서해구', 28290: '검단구',
  11320: '도봉구', 11350: '노원구', 27710: '달성군', 36110: '세종시',
};

export function getCurrentCode(sourceCode: string): string {
  const cityPrefix = sourceCode.slice(0, 4);
  return cityPrefix in CITY_NAMES ? `${cityPrefix}0` : (RENUMBERED_CODES[sourceCode] ?? sourceCode);
}

export function getCurrentName(code: string, sourceName: string): string {
  return CITY_NAMES[code.slice(0, 4)] ?? DISTRICT_NAMES[code] ?? sourceName;
}
