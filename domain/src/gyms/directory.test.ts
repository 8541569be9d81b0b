import fc from 'fast-check';
import {
  calculateDistanceMeters,
  findLikelyDuplicates,
  formatDistance,
  mergeGyms,
  searchGyms,
  sortGymsByDistance,
} from './directory';
import type { Gym } from './gym';

function createGym(name: string, fields?: Partial<Gym>): Gym {
  return {
    id: name,
    name,
    neighbourhood: '',
    address: '',
    lat: 37.5,
    lng: 127,
    coachIds: [],
    memberCount: 0,
    updatedAt: 0,
    ...fields,
  };
}

function listNames(gyms: Gym[]) {
  return gyms.map((gym) => gym.name);
}

const SEOUL_STATION = { latitude: 37.5547, longitude: 126.9707 };
const GYMS = [
  createGym('강남복싱', { neighbourhood: '서울 강남구 역삼동', lat: 37.4995, lng: 127.0342 }),
  createGym('챔프 복싱', { neighbourhood: '부산 동구 초량동', lat: 35.1151, lng: 129.0415 }),
  createGym('챔프 복싱짐', { neighbourhood: '서울 마포구 망원동', lat: 37.5561, lng: 126.9058 }),
];

describe('mergeGyms', () => {
  it('sorts by name in Korean order', () => {
    const gyms = ['하늘', 'Apex', '까치', '가람', '나래'].map((name) => createGym(name));
    expect(listNames(mergeGyms([], gyms))).toEqual(['가람', '까치', '나래', '하늘', 'Apex']);
  });

  it('replaces a renamed gym', () => {
    const renamedGym = createGym('하늘', { id: '가람' });
    expect(listNames(mergeGyms([createGym('가람'), createGym('나래')], [renamedGym]))).toEqual([
      '나래',
      '하늘',
    ]);
  });
});

describe('searchGyms', () => {
  it('finds a gym by its neighbourhood', () => {
    expect(listNames(searchGyms(GYMS, '역삼'))).toEqual(['강남복싱']);
  });

  it('combines a word of the neighbourhood with a word of the name', () => {
    expect(listNames(searchGyms(GYMS, '망원 챔프'))).toEqual(['챔프 복싱짐']);
  });

  it('returns every gym for a blank query', () => {
    expect(searchGyms(GYMS, '  ')).toEqual(GYMS);
  });
});

describe('distance', () => {
  it('measures one degree of latitude as 111.2 km', () => {
    const gym = createGym('북쪽', { lat: 38, lng: 127 });
    expect(calculateDistanceMeters({ latitude: 37, longitude: 127 }, gym)).toBeCloseTo(111_195, -1);
  });

  it('is a finite number from anywhere on Earth', () => {
    const position = fc.record({
      latitude: fc.double({ min: -90, max: 90, noNaN: true }),
      longitude: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(position, (origin) => calculateDistanceMeters(origin, GYMS[0]!) <= 20_016_000),
      { seed: 20270110 },
    );
  });

  it('sorts the nearest gym first', () => {
    expect(listNames(sortGymsByDistance(GYMS, SEOUL_STATION))).toEqual([
      '챔프 복싱짐',
      '강남복싱',
      '챔프 복싱',
    ]);
  });

  it.each([
    [347, '350m'],
    [996, '1.0km'],
    [1240, '1.2km'],
    [9960, '10km'],
    [328_400, '328km'],
  ])('formats %d meters as %s', (meters, expected) => {
    expect(formatDistance(meters)).toBe(expected);
  });
});

describe('findLikelyDuplicates', () => {
  it('ignores spacing and the words that most gym names share', () => {
    expect(
      listNames(findLikelyDuplicates(GYMS, { name: '강남 권투 체육관', neighbourhood: '' })),
    ).toEqual(['강남복싱']);
  });

  it('puts a gym in the same neighbourhood first', () => {
    expect(
      listNames(findLikelyDuplicates(GYMS, { name: '챔프', neighbourhood: '망원동' })),
    ).toEqual(['챔프 복싱짐', '챔프 복싱']);
  });

  it('finds none for a name of only shared words', () => {
    expect(findLikelyDuplicates(GYMS, { name: '복싱클럽', neighbourhood: '' })).toEqual([]);
  });
});
