import { getLocalDate } from '@onetwo/domain/common/calendar';
import { addCalendarDays } from '@onetwo/domain/common/days';
import { DAY_MS, MINUTE_MS } from '@onetwo/domain/common/durations';
import { listEarnedBadges } from '@onetwo/domain/training/badges';
import { countSparringRounds, type Visibility } from '@onetwo/domain/training/entry';
import { getTimestampBefore, type SeedContext } from './context';
import { ROUTINES, WORKOUTS } from './training/workouts';

interface TrainingHistory {
  uid: string;
  /** How many days ago each entry was, newest first. */
  daysAgo: number[];
  /** Applied to the entries in turn. */
  visibilities: Visibility[];
}

/** Lists the days up to `dayCount` ago for which the repeating `pattern` has an `x`. */
function listTrainingDays(dayCount: number, pattern: string): number[] {
  const days = Array.from({ length: dayCount }, (_, index) => index);
  return days.filter((daysAgo) => pattern[daysAgo % pattern.length] === 'x');
}

const HISTORIES: TrainingHistory[] = [
  {
    uid: 'member',
    daysAgo: listTrainingDays(150, '.xxxx.x.x..xx.x.x..x.xxxxxxxx..x..x.x.xx...x.x.xx.x..'),
    visibilities: ['followers', 'coaches', 'coaches', 'followers', 'private'],
  },
  {
    uid: 'boxerkim',
    daysAgo: listTrainingDays(120, `${'x'.repeat(33)}.xx.xxx.xxxx..xxx.xx.xxxxx.`),
    visibilities: ['followers', 'followers', 'coaches'],
  },
  ...Array.from({ length: 24 }, (_, index): TrainingHistory => ({
    uid: `boxer-${String(index + 1).padStart(2, '0')}`,
    daysAgo: [0, 2, 5, 9].map((daysAgo) => daysAgo + (index % 6)),
    // The first 17 are verified at a gym.
    visibilities: index < 17 ? ['followers', 'coaches', 'followers'] : ['followers', 'private'],
  })),
];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

async function seedHistory(
  context: SeedContext,
  { uid, daysAgo, visibilities }: TrainingHistory,
  memberIndex: number,
): Promise<void> {
  const dates = daysAgo.map((dayCount) => addCalendarDays(getLocalDate(context.now), -dayCount));
  for (const [index, dayCount] of daysAgo.entries()) {
    const { rounds, illustration, ...workout } = getCyclicItem(WORKOUTS, index + 5 * memberIndex);
    const rows = Object.entries(rounds).map(([exercise, roundCount]) => ({
      exercise,
      rounds: roundCount,
    }));
    const createdAt = getTimestampBefore(
      context,
      dayCount * DAY_MS + (20 + 7 * memberIndex) * MINUTE_MS,
    );
    const hasPhoto = illustration !== undefined && index < WORKOUTS.length;
    context.setDocument(`trainingEntries/entry-${uid}-${index}`, {
      ...workout,
      userId: uid,
      date: dates[index],
      rows,
      sparringRounds: countSparringRounds(rows),
      photoKeys: hasPhoto ? [await context.uploadIllustration(uid, illustration)] : [],
      visibility: getCyclicItem(visibilities, index),
      createdAt,
      updatedAt: createdAt,
    });
  }
  for (const code of listEarnedBadges(dates, [])) {
    context.setDocument(`users/${uid}/badges/${code}`, {
      earnedAt: getTimestampBefore(context, DAY_MS),
    });
  }
}

export async function seedTraining(context: SeedContext): Promise<void> {
  for (const [memberIndex, history] of HISTORIES.entries()) {
    await seedHistory(context, history, memberIndex);
  }
  const createdAt = getTimestampBefore(context, 30 * DAY_MS);
  for (const { uid, ...routine } of ROUTINES) {
    context.setDocument(`users/${uid}/routines/routine-${uid}`, {
      ...routine,
      createdAt,
      updatedAt: createdAt,
    });
  }
}
