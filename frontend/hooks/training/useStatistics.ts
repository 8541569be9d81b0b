import { listEarnedBadges, type BadgeCode } from '@onetwo/domain/training/badges';
import type { DayTotals } from '@onetwo/domain/training/report';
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
import { useLocalQuery } from './useLocalQuery';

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
export function useConsistency(referenceDate: string): UseQueryResult<Consistency> {
  async function readConsistency(services: Services, uid: string): Promise<Consistency> {
    const [dates, awardedCodes] = await Promise.all([
      listTrainedDates(services, uid),
      readAwardedBadges(services, uid),
    ]);
    return calculateConsistency(dates, awardedCodes, referenceDate);
  }
  return useLocalQuery(
    ['consistency', referenceDate],
    readConsistency,
    calculateConsistency([], [], referenceDate),
  );
}

export function useDayTotals(firstDate: string, lastDate: string): UseQueryResult<DayTotals[]> {
  return useLocalQuery(
    ['dayTotals', firstDate, lastDate],
    (services, uid) => listDayTotals(services, uid, firstDate, lastDate),
    [],
  );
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
