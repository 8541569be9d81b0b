import type { Locale } from '../account/settings';
import districts from './regions.generated.json';

export interface Region {
  /** The 5-digit code of a city, county or autonomous district. */
  code: string;
  name: Record<Locale, string>;
  province: Record<Locale, string>;
}

/** By the first two digits of a region's code, in the order that lists show. */
export const PROVINCES = [
  { code: '11', ko: '서울', en: 'Seoul' },
  { code: '41', ko: '경기', en: 'Gyeonggi' },
  { code: '28', ko: '인천', en: 'Incheon' },
  { code: '26', ko: '부산', en: 'Busan' },
  { code: '27', ko: '대구', en: 'Daegu' },
  { code: '30', ko: '대전', en: 'Daejeon' },
  { code: '31', ko: '울산', en: 'Ulsan' },
  { code: '36', ko: '세종', en: 'Sejong' },
  { code: '51', ko: '강원', en: 'Gangwon' },
  { code: '43', ko: '충북', en: 'Chungbuk' },
  { code: '44', ko: '충남', en: 'Chungnam' },
  { code: '52', ko: '전북', en: 'Jeonbuk' },
  { code: '12', ko: '전남광주', en: 'Jeonnam-Gwangju' },
  { code: '47', ko: '경북', en: 'Gyeongbuk' },
  { code: '48', ko: '경남', en: 'Gyeongnam' },
  { code: '50', ko: '제주', en: 'Jeju' },
];

export const REGIONS: Region[] = PROVINCES.flatMap(({ code: provinceCode, ...province }) =>
  districts
    .filter(({ code }) => code.startsWith(provinceCode))
    .map(({ code, ...name }) => ({ code, name, province })),
);

/** Returns "서울 강남구" or "Gangnam-gu, Seoul", and null for an unknown code. */
export function getRegionName(code: string, locale: Locale): string | null {
  const region = REGIONS.find((candidate) => candidate.code === code);
  if (!region) return null;
  const { name, province } = region;
  // Sejong is a province of one city.
  if (name.ko === '세종시') return name[locale];
  return locale === 'ko' ? `${province.ko} ${name.ko}` : `${name.en}, ${province.en}`;
}

/** Returns the province that a picker shows first: that of the saved region, or Seoul. */
export function getInitialProvinceCode(regionCode: string | null): string {
  return PROVINCES.find(({ code }) => regionCode?.startsWith(code))?.code ?? '11';
}
