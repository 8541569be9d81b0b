import { addCalendarDays } from '@onetwo/domain/common/days';
import { listEarnedBadges, type BadgeCode } from '@onetwo/domain/training/badges';
import { getGridStart, type DayTotals } from '@onetwo/domain/training/report';
import {
  calculateDayStreak,
  calculateWeekStreak,
  type StreakUnit,
} from '@onetwo/domain/training/streaks';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Services } from '../../lib/ports';
import { fetchBadgeCodes, readAwardedBadges } from '../../services/training/badges';
import { listDayTotals, listTrainedDates } from '../../services/training/statistics';
import { useQueryPersister } from '../common/useQueryPersister';
import { useServices } from '../common/useServices';
import type { LocalQuery } from './useLocalQuery';

interface Consistency {
  streaks: Record<StreakUnit, number>;
  earnedBadges: BadgeCode[];
  /** The date of the oldest entry, or the reference date if that is earlier. */
  firstDate: string;
}

function calculateConsistency(
  dates: string[],
  awardedCodes: BadgeCode[],
  referenceDate: string,
): Consistency {
  return {
    streaks: {
      day: calculateDayStreak(dates, referenceDate),
      week: calculateWeekStreak(dates, referenceDate),
    },
    earnedBadges: listEarnedBadges(dates, awardedCodes),
    firstDate: dates.reduce((first, date) => (date < first ? date : first), referenceDate),
  };
}

/** The member's streaks as of `referenceDate`, and their badges. */
export function createConsistencyQuery(referenceDate: string): LocalQuery<Consistency> {
  async function readConsistency(services: Services, uid: string): Promise<Consistency> {
    const [dates, awardedCodes] = await Promise.all([
      listTrainedDates(services, uid),
      readAwardedBadges(services, uid),
    ]);
    return calculateConsistency(dates, awardedCodes, referenceDate);
  }
  return {
    key: ['consistency', referenceDate],
    readData: readConsistency,
    guestData: calculateConsistency([], [], referenceDate),
  };
}

function createDayTotalsQuery(firstDate: string, lastDate: string): LocalQuery<DayTotals[]> {
  return {
    key: ['dayTotals', firstDate, lastDate],
    readData: (services, uid) => listDayTotals(services, uid, firstDate, lastDate),
    guestData: [],
  };
}

export function createGridTotalsQuery(today: string): LocalQuery<DayTotals[]> {
  return createDayTotalsQuery(getGridStart(today), today);
}

/** The days of a week, and of the week before it. */
export function createWeekTotalsQuery(weekStart: string): LocalQuery<DayTotals[]> {
  return createDayTotalsQuery(addCalendarDays(weekStart, -7), addCalendarDays(weekStart, 6));
}

/** Any member's badges, from the server. */
export function useBadgeCodes(userId: string): UseQueryResult<BadgeCode[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['badges', userId],
    queryFn: () => fetchBadgeCodes(services, userId),
    persister: useQueryPersister().persisterFn,
  });
}
