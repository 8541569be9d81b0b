import type { Profile } from '@onetwo/domain/account/profile';
import { DAY_MS, HOUR_MS } from '@onetwo/domain/common/durations';
import type { Membership } from '@onetwo/domain/gyms/membership';
import { getTimestampBefore, type SeedContext } from '../context';

const REAL_NAMES = (
  '박민재 정다은 최현우 강태호 이수진 윤서연 한동욱 송지훈 오세영 임재원 ' +
  '배유나 문성호 신하늘 조은비 권도윤 남기훈 황준서 김도현 서정환 노승민 장우석 이하준'
).split(' ');

const REQUESTS = [
  {
    userId: 'boxer-18',
    status: 'pending',
    realName: '고영수',
    note: '지난달부터 평일 저녁 7시 입문반 다니고 있습니다.',
  },
  {
    userId: 'boxer-19',
    status: 'pending',
    realName: '유채원',
    note: '새벽반이에요. 빨간 글러브 쓰는 사람입니다!',
  },
  { userId: 'boxer-21', status: 'pending', realName: 'Alex Morgan', note: '' },
  { userId: 'boxer-22', status: 'rejected', realName: '홍길동', note: '다음 달에 등록하려고요.' },
] as const;

interface SeedMembership extends Pick<Membership, 'gymId' | 'userId' | 'status'> {
  realName: string;
  note: string;
  ageMs: number;
}

function seedMembership(
  context: SeedContext,
  { realName, note, ageMs, ...membership }: SeedMembership,
): void {
  const path = `gyms/${membership.gymId}/memberships/${membership.userId}`;
  context.setDocument(path, {
    ...membership,
    createdAt: getTimestampBefore(context, ageMs),
    decidedAt:
      membership.status === 'pending' ? null : getTimestampBefore(context, ageMs - HOUR_MS),
  });
  context.setDocument(`${path}/private/application`, { realName, note });
}

/** Writes the memberships that the seeded profiles claim, and the requests at `gym-gangnam`. */
export function seedMemberships(context: SeedContext, profiles: Profile[]): void {
  const links = profiles.flatMap(({ id, gymIds }) =>
    gymIds.map((gymId) => ({ gymId, userId: id })),
  );
  links.forEach((link, index) => {
    const realName = REAL_NAMES[index % REAL_NAMES.length] ?? '';
    seedMembership(context, {
      ...link,
      status: 'verified',
      realName,
      note: '',
      ageMs: (200 - index) * DAY_MS,
    });
  });
  REQUESTS.forEach((request, index) => {
    seedMembership(context, {
      ...request,
      gymId: 'gym-gangnam',
      ageMs: (26 - index * 8) * HOUR_MS,
    });
  });
}
