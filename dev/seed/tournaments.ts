import { serializeBout } from '@onetwo/backend/tournaments/boutStore';
import { serializeTournament } from '@onetwo/backend/tournaments/tournamentEdits';
import { getSeoulDate, getSeoulInstant } from '@onetwo/domain/common/calendar';
import { addCalendarDays } from '@onetwo/domain/common/days';
import { DAY_MS, MINUTE_MS } from '@onetwo/domain/common/durations';
import type { Bout } from '@onetwo/domain/tournaments/bout';
import { type Tournament } from '@onetwo/domain/tournaments/tournament';
import { getTimestampBefore, type SeedContext } from './context';
import { createRingBouts, finishBouts } from './tournaments/rings';

const WEIGHT_CLASSES = ['-50kg', '-55kg', '-60kg', '-65kg', '-70kg', '-75kg', '-80kg', '+80kg'];

/** Days are counted from today: first day, last day, registration opens, registration closes. */
const TOURNAMENTS = [
  {
    id: 'tournament-past',
    name: '제7회 인천 바다배 복싱대회',
    venue: '인천 송림체육관',
    days: [-7, -7, -40, -14],
  },
  {
    id: 'tournament-live',
    name: '제12회 한강배 생활체육 복싱대회',
    venue: '마포구민체육센터',
    days: [0, 1, -35, -7],
  },
  {
    id: 'tournament-closing',
    name: '부산 파도컵 동호인 복싱대회',
    venue: '부산 해운대 실내체육관',
    days: [13, 14, -12, 3],
  },
  {
    id: 'tournament-upcoming',
    name: '전국 직장인 복싱 챔피언십',
    venue: '수원 장안구민회관',
    days: [27, 27, -2, 18],
  },
  {
    id: 'tournament-announced',
    name: '대전 한밭 루키 복싱대회',
    venue: '대전 한밭복싱훈련장',
    days: [48, 49, 6, 38],
  },
  {
    id: 'tournament-cancelled',
    name: '춘천 호반 복싱 페스티벌',
    venue: '춘천 호반체육관',
    days: [20, 20, -10, 10],
    status: 'cancelled',
  },
] as const;

function createPastBouts(date: string): Bout[] {
  const bouts = createRingBouts('tournament-past', { date, ring: 'A' }, 0, [
    ['남자 일반부', '-70kg', 8],
    ['남자 일반부', '-65kg', 4, 1],
    ['여자 일반부', '-55kg', 3],
    ['남자 중년부', '-75kg', 2],
  ]);
  return finishBouts(bouts, bouts.length, getSeoulInstant(date, '11:40'));
}

/** Ring B has finished 10 bouts, so `boxerkim` on bout 14 has three before his. */
function createLiveBouts(now: number): Bout[] {
  const id = 'tournament-live';
  const date = getSeoulDate(now);
  const ringA = createRingBouts(id, { date, ring: 'A' }, 0, [
    ['남자 일반부', '-70kg', 13],
    ['남자 고등부', '-60kg', 4],
    ['여자 일반부', '-55kg', 4],
    ['여자 일반부', '-60kg', 3],
    ['남자 중등부', '-50kg', 2],
    ['남자 일반부', '+80kg', 2],
  ]);
  const ringB = createRingBouts(id, { date, ring: 'B' }, 30, [
    ['남자 일반부', '-60kg', 7],
    ['남자 일반부', '-75kg', 4],
    ['남자 대학부', '-70kg', 5],
    ['남자 중년부', '-70kg', 4],
    ['남자 일반부', '-65kg', 5, 0],
    ['남자 중년부', '-80kg', 4],
    ['여자 고등부', '-50kg', 2],
  ]);
  const secondDay = createRingBouts(id, { date: addCalendarDays(date, 1), ring: 'A' }, 70, [
    ['남자 신인부', '-65kg', 22],
    ['여자 신인부', '-55kg', 4],
    ['남자 장년부', '-75kg', 2],
  ]);
  return [
    ...finishBouts(ringA, 11, now - 4 * MINUTE_MS),
    ...finishBouts(ringB, 10, now - MINUTE_MS),
    ...secondDay,
  ];
}

export function seedTournaments(context: SeedContext): void {
  const getDate = (dayOffset: number): string =>
    addCalendarDays(getSeoulDate(context.now), dayOffset);
  for (const { days, ...fields } of TOURNAMENTS) {
    const tournament: Tournament = {
      startDate: getDate(days[0]),
      endDate: getDate(days[1]),
      regOpensAt: getSeoulInstant(getDate(days[2]), '09:00'),
      regClosesAt: getSeoulInstant(getDate(days[3]), '18:00'),
      startTime: '10:00',
      boutMinutes: 8,
      registrationUrl: `https://example.com/${fields.id}`,
      weightClasses: WEIGHT_CLASSES,
      rings: fields.id === 'tournament-past' ? ['A'] : ['A', 'B'],
      status: 'scheduled',
      revision: 0,
      ...fields,
    };
    context.setDocument(`tournaments/${tournament.id}`, serializeTournament(tournament));
  }

  const boutsByTournament = {
    'tournament-past': createPastBouts(getDate(-7)),
    'tournament-live': createLiveBouts(context.now),
  };
  for (const [tournamentId, bouts] of Object.entries(boutsByTournament)) {
    for (const bout of bouts)
      context.setDocument(`tournaments/${tournamentId}/bouts/${bout.id}`, serializeBout(bout));
  }

  for (const [uid, tournamentId] of [
    ['member', 'tournament-closing'],
    ['boxerkim', 'tournament-live'],
    ['boxerkim', 'tournament-upcoming'],
  ]) {
    const createdAt = getTimestampBefore(context, 3 * DAY_MS);
    context.setDocument(`users/${uid}/favoriteTournaments/${tournamentId}`, {
      tournamentId,
      createdAt,
    });
  }
}
