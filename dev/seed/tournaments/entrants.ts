import type { Entrant } from '@onetwo/domain/tournaments/bout';

const SURNAMES = [...'이박최정강조윤장임한오서신권황안송'];
const GIVEN_NAMES = {
  male: '서준 도윤 시우 하준 지호 준우 현우 건우 우진 선우 태민 재원 동혁 성훈 승민 민재 진수 경호 상우'.split(
    ' ',
  ),
  female: '서연 하은 지우 수아 예린 다인 유진 채원 소희 나래 은비'.split(' '),
};

const GYMS = [
  { gymName: '마포 챔프 복싱짐', gymId: 'gym-mapo' },
  { gymName: '불꽃복싱', gymId: null },
  { gymName: '강남복싱', gymId: 'gym-gangnam' },
  { gymName: '한빛 복싱클럽', gymId: null },
  { gymName: '해운대 파도 복싱클럽', gymId: 'gym-haeundae' },
  { gymName: '돌주먹 체육관', gymId: null },
  { gymName: '청솔복싱', gymId: null },
];

/** Returns the invented boxer with this `serial`. Serials below 187 have distinct names. */
export function createEntrant(tournamentId: string, serial: number, division: string): Entrant {
  const givenNames = GIVEN_NAMES[division.startsWith('여자') ? 'female' : 'male'];
  return {
    id: `${tournamentId}-entrant-${serial}`,
    name: `${SURNAMES[serial % SURNAMES.length]}${givenNames[serial % givenNames.length]}`,
    gymName: '',
    gymId: null,
    ...GYMS[serial % GYMS.length],
    userId: null,
  };
}

export function createBoxerKim(tournamentId: string): Entrant {
  return {
    id: `${tournamentId}-kim`,
    name: '김민준',
    gymName: '강남복싱',
    gymId: 'gym-gangnam',
    userId: 'boxerkim',
  };
}
