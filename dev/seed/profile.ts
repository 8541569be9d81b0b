import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { DAY_MS, HOUR_MS } from '@onetwo/domain/common/durations';
import type { FightResult } from '@onetwo/domain/profile/fightResult';
import { getTournamentModeExpiry } from '@onetwo/domain/profile/tournamentMode';
import { getTimestampBefore, type SeedContext } from './context';
import type { IllustrationName } from './illustrations';

function listBoxers(...numbers: number[]): string[] {
  return numbers.map((number) => `boxer-${String(number).padStart(2, '0')}`);
}

const FOLLOWEES_BY_FOLLOWER: Record<string, string[]> = {
  member: ['boxerkim', 'coach', ...listBoxers(1, 2, 5, 9, 11, 14)],
  boxerkim: ['member', 'coach', 'coach-mapo', ...listBoxers(1, 3, 4, 9, 12, 14, 21)],
  coach: ['boxerkim', 'member', ...listBoxers(1, 2, 3, 4, 5)],
  'coach-mapo': ['coach', ...listBoxers(9, 10, 11)],
  'boxer-01': ['member', 'boxerkim', 'coach', ...listBoxers(2, 5)],
  'boxer-02': ['member', 'boxerkim', 'coach', ...listBoxers(1)],
  'boxer-03': ['boxerkim', 'coach'],
  'boxer-04': ['member', 'boxerkim', 'coach'],
  'boxer-05': ['member', 'boxerkim', ...listBoxers(1, 11)],
  'boxer-07': ['member', 'coach'],
  'boxer-09': ['boxerkim', 'coach-mapo', ...listBoxers(10, 12)],
  'boxer-11': ['member', 'coach-mapo', ...listBoxers(5, 9)],
  'boxer-12': ['boxerkim', 'coach-mapo'],
  'boxer-14': ['boxerkim', 'coach-haeundae', ...listBoxers(15, 17)],
  'boxer-15': ['coach-haeundae', ...listBoxers(14)],
  'boxer-18': ['member', 'boxerkim', 'coach'],
  'boxer-21': ['boxerkim', ...listBoxers(9)],
  'boxer-24': ['boxerkim'],
};

type ResultRow = [
  ageDays: number,
  tournamentName: string,
  outcome: FightResult['outcome'],
  method: FightResult['method'],
  opponentName: string,
];

const RESULTS_BY_MEMBER: Record<string, { weightClass: string; rows: ResultRow[] }> = {
  member: {
    weightClass: '-70kg',
    rows: [
      [215, '강남복싱 여름 교류전', 'win', 'RSC', '오태윤'],
      [300, '강남복싱 봄 교류전', 'loss', 'decision', '문지호'],
      [420, '강남·마포 교류전', 'win', 'decision', ''],
    ],
  },
  boxerkim: {
    weightClass: '-65kg',
    rows: [
      [63, '한강배 생활체육 복싱대회', 'win', 'KO', '배성훈'],
      [64, '한강배 생활체육 복싱대회', 'win', 'decision', '노현우'],
      [190, '바다사랑배 전국 동호인 복싱대회', 'loss', 'decision', '하도경'],
      [191, '바다사랑배 전국 동호인 복싱대회', 'win', 'RSC', '석민재'],
      [330, '새봄 신인왕전', 'win', 'decision', ''],
      [420, '강남·마포 교류전', 'draw', 'decision', '문지호'],
      [610, '새봄 신인왕전', 'loss', 'RSC', ''],
    ],
  },
  'boxer-01': {
    weightClass: '-60kg',
    rows: [
      [63, '한강배 생활체육 복싱대회', 'win', 'decision', '차은호'],
      [330, '새봄 신인왕전', 'loss', 'decision', ''],
    ],
  },
  'boxer-09': {
    weightClass: '-65kg',
    rows: [
      [160, '강남·마포 여름 교류전', 'win', 'decision', ''],
      [191, '바다사랑배 전국 동호인 복싱대회', 'win', 'KO', '진우람'],
    ],
  },
  'boxer-14': {
    weightClass: '-75kg',
    rows: [[190, '바다사랑배 전국 동호인 복싱대회', 'win', 'ABD', '']],
  },
};

/** The id that YouTube's own player documentation embeds. */
const SAMPLE_YOUTUBE_ID = 'M7lc1UVf-VE';

const ALBUMS_BY_MEMBER: Record<string, (IllustrationName | 'video')[]> = {
  member: ['handWraps', 'video', 'sparring', 'jumpRope', 'shoes', 'meal', 'speedBag', 'video'],
  boxerkim: [
    'medal',
    'ring',
    'video',
    'sparring',
    'scale',
    'video',
    'shadowBoxing',
    'heavyBag',
    'gloves',
  ],
  coach: ['ring', 'heavyBag', 'sparring'],
  'boxer-01': ['shadowBoxing', 'video', 'gloves'],
  'boxer-09': ['video', 'medal', 'speedBag', 'video'],
};

function seedFollows(context: SeedContext): void {
  const follows = Object.entries(FOLLOWEES_BY_FOLLOWER).flatMap(([followerId, followeeIds]) =>
    followeeIds.map((followeeId) => ({ followerId, followeeId })),
  );
  follows.forEach((follow, index) =>
    context.setDocument(`users/${follow.followerId}/following/${follow.followeeId}`, {
      ...follow,
      createdAt: getTimestampBefore(context, Math.round((follows.length - index) ** 1.7) * HOUR_MS),
    }),
  );
  for (const uid of new Set(follows.flatMap(Object.values))) {
    const counts = {
      followerCount: follows.filter(({ followeeId }) => followeeId === uid).length,
      followingCount: follows.filter(({ followerId }) => followerId === uid).length,
    };
    context.setDocument(`users/${uid}`, counts, { merge: true });
  }
}

function seedFightResults(context: SeedContext): void {
  for (const [uid, { weightClass, rows }] of Object.entries(RESULTS_BY_MEMBER)) {
    rows.forEach(([ageDays, tournamentName, outcome, method, opponentName], index) => {
      const date = getSeoulDate(context.now - ageDays * DAY_MS);
      const result = { tournamentName, date, weightClass, outcome, method, opponentName };
      context.setDocument(`users/${uid}/fightResults/result-${index}`, result);
    });
  }
}

async function seedAlbums(context: SeedContext): Promise<void> {
  for (const [uid, names] of Object.entries(ALBUMS_BY_MEMBER)) {
    for (const [index, name] of names.entries()) {
      const photoKey = name === 'video' ? null : await context.uploadIllustration(uid, name);
      context.setDocument(`users/${uid}/albumItems/item-${index}`, {
        ...(photoKey === null
          ? { kind: 'video', youtubeId: SAMPLE_YOUTUBE_ID }
          : { kind: 'photo', photoKey, thumbnailKey: photoKey }),
        createdAt: getTimestampBefore(context, (index * 6 + 1) * DAY_MS),
      });
    }
  }
}

export async function seedProfile(context: SeedContext): Promise<void> {
  seedFollows(context);
  seedFightResults(context);
  await seedAlbums(context);
  context.setDocument('users/boxer-09/private/tournamentMode', {
    expiresAt: new Date(getTournamentModeExpiry(getSeoulDate(context.now + 12 * DAY_MS))),
  });
}
