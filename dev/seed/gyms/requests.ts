import { DAY_MS, HOUR_MS } from '@onetwo/domain/common/durations';
import { getTimestampBefore, type SeedContext } from '../context';

const GYM_REQUESTS = [
  {
    id: 'request-pangyo',
    userId: 'boxer-20',
    name: '판교 테크노 복싱',
    neighbourhood: '경기 성남시 삼평동',
    address: '판교역로 230 지하 1층',
    ageMs: 20 * HOUR_MS,
  },
  {
    id: 'request-seongsu',
    userId: 'member',
    name: '성수 훅앤잽 2호점',
    neighbourhood: '서울 성동구 성수동',
    address: '',
    ageMs: 3 * HOUR_MS,
  },
  {
    id: 'gym-nonhyeon',
    userId: 'member',
    name: '논현 라운드원 복싱',
    neighbourhood: '서울 강남구 논현동',
    address: '',
    ageMs: 12 * DAY_MS,
    status: 'approved',
  },
  {
    id: 'request-duplicate',
    userId: 'member',
    name: '강남 복싱장',
    neighbourhood: '역삼동',
    address: '',
    ageMs: 40 * DAY_MS,
    status: 'rejected',
    rejectionReason: '이미 ‘강남복싱’으로 등록되어 있어요.',
  },
];

const COACH_APPLICATIONS = [
  {
    userId: 'boxer-20',
    gymId: 'gym-seongsu',
    note: '2019년부터 운영 중입니다. 사업자등록증 첨부합니다.',
    ageMs: 9 * HOUR_MS,
  },
  { userId: 'boxer-23', gymId: 'gym-jamsil', note: '', ageMs: 2 * HOUR_MS },
];

export async function seedOperatorRequests(context: SeedContext): Promise<void> {
  const undecidedFields = { status: 'pending', rejectionReason: '' };
  for (const { id, ageMs, ...request } of GYM_REQUESTS) {
    context.setDocument(`gymRequests/${id}`, {
      ...undecidedFields,
      ...request,
      createdAt: getTimestampBefore(context, ageMs),
    });
  }
  for (const { ageMs, ...application } of COACH_APPLICATIONS) {
    context.setDocument(`coachApplications/application-${application.userId}`, {
      ...undecidedFields,
      ...application,
      proofPhotoKey: await context.uploadIllustration(application.userId, 'certificate'),
      createdAt: getTimestampBefore(context, ageMs),
    });
  }
}
