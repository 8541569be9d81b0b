import { getSeoulDate } from '@onetwo/domain/common/calendar';
import type { RingDay } from '@onetwo/domain/tournaments/bout';
import { getDefaultRingDay, hasRingDay } from '@onetwo/domain/tournaments/ringSchedule';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import { useLocalSearchParams } from 'expo-router';
import { useNow } from '../common/useNow';

/** The ring and day that the operator was viewing, which the route names, or else the default. */
export function useInitialRingDay(tournament: Tournament): RingDay {
  const now = useNow();
  const { date = '', ring = '' } = useLocalSearchParams<Partial<RingDay>>();
  return hasRingDay(tournament, { date, ring })
    ? { date, ring }
    : getDefaultRingDay(tournament, getSeoulDate(now));
}
