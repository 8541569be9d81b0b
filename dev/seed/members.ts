import { getIdentityPath } from '@onetwo/backend/account/identities';
import { providerSchema } from '@onetwo/domain/account/provider';
import type { SeedContext } from './context';
import type { IllustrationName } from './illustrations';
import { createMemberDocuments, type MemberOptions } from './memberDocuments';
import { TEST_LOGINS } from './testLogins';

interface SeedMember extends MemberOptions {
  uid: string;
  avatar?: IllustrationName;
}

const BOXER_NICKNAMES = (
  '사우스포민 퇴근후복싱 잽잽훅 줄넘기장인 라이트급수진 가드올려 위빙하는곰 스텝왕지훈 ' +
  '망원동주먹 미트소리 복싱하는간호사 원투쓰리훅 감량중인하마 광안리어퍼 파도스텝 바디블로 ' +
  '부산갈매기잽 마흔에복싱 글러브수집가 더킹더킹 NorthpawAlex 샌드백친구 주말복서 중2복서준'
).split(' ');

const BOXER_AVATARS: IllustrationName[] = ['gloves', 'speedBag', 'jumpRope', 'medal', 'shoes'];

function getBoxerHome(boxerNumber: number): { gymIds: string[]; regionCode: string } {
  if (boxerNumber <= 8) return { gymIds: ['gym-gangnam'], regionCode: '11680' };
  if (boxerNumber <= 13) return { gymIds: ['gym-mapo'], regionCode: '11440' };
  if (boxerNumber <= 17) return { gymIds: ['gym-haeundae'], regionCode: '26350' };
  return { gymIds: [], regionCode: '11680' };
}

function createBoxer(nickname: string, index: number): SeedMember {
  const { gymIds, regionCode } = getBoxerHome(index + 1);
  const isMinor = index === BOXER_NICKNAMES.length - 1;
  return {
    uid: `boxer-${String(index + 1).padStart(2, '0')}`,
    nickname,
    gymIds,
    avatar: index % 3 === 0 ? BOXER_AVATARS[(index / 3) % BOXER_AVATARS.length] : undefined,
    birthYear: isMinor ? new Date().getFullYear() - 15 : 1980 + index,
    settings: { regionCode, messagePolicy: isMinor ? 'restricted' : 'everyone' },
  };
}

function createCoach(uid: string, nickname: string, gymId: string, bio: string): SeedMember {
  return {
    uid,
    nickname,
    bio,
    roles: ['member', 'coach'],
    gymIds: [gymId],
    coachedGymIds: [gymId],
  };
}

const [member, boxerkim, coach, operator, newcomer] = TEST_LOGINS;

const MEMBERS: SeedMember[] = [
  {
    uid: member.uid,
    nickname: member.nickname,
    bio: '출근 전 6시 타임. 올해 목표는 첫 생활체육 대회 출전!',
    avatar: 'heavyBag',
    gymIds: ['gym-gangnam'],
    settings: { regionCode: '11680' },
  },
  {
    uid: boxerkim.uid,
    nickname: boxerkim.nickname,
    bio: '-65kg 오소독스 · 복싱 4년차. 매스 스파링 언제든 환영합니다.',
    avatar: 'gloves',
    gymIds: ['gym-gangnam'],
    settings: { regionCode: '11680', weeklyGoal: 5 },
  },
  {
    ...createCoach(coach.uid, coach.nickname, 'gym-gangnam', '강남복싱 관장. 기본기가 전부입니다.'),
    avatar: 'ring',
  },
  { uid: operator.uid, nickname: operator.nickname, roles: ['member', 'operator'] },
  { uid: newcomer.uid, nickname: newcomer.nickname },
  createCoach('coach-mapo', '마포챔프관장', 'gym-mapo', '망원동에서 12년째 지도하고 있습니다.'),
  createCoach('coach-haeundae', '파도관장', 'gym-haeundae', '주말엔 해변 로드워크 갑니다.'),
  ...BOXER_NICKNAMES.map(createBoxer),
];

export async function seedMembers(context: SeedContext): Promise<void> {
  for (const { uid, avatar, ...options } of MEMBERS) {
    const avatarKey = avatar ? await context.uploadIllustration(uid, avatar) : null;
    const documents = createMemberDocuments(uid, { ...options, avatarKey });
    for (const [path, data] of Object.entries(documents)) context.setDocument(path, data);
    // The test account picker gives the uid as the subject, whichever provider was chosen.
    for (const provider of providerSchema.options) {
      const identity = { provider, subject: uid, refreshToken: null, userId: uid };
      context.setDocument(getIdentityPath(identity), identity);
    }
  }
  await context.auth.importUsers(
    MEMBERS.map(({ uid }) => ({
      uid,
      providerData: ['google.com', 'apple.com'].map((providerId) => ({ providerId, uid })),
    })),
  );
}
