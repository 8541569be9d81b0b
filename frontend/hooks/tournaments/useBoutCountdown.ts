import type { Bout } from '@onetwo/domain/tournaments/bout';
import {
  estimateBout,
  findBoutInProgress,
  listRingBouts,
  type BoutEstimate,
} from '@onetwo/domain/tournaments/ringSchedule';
import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import { useFormat } from '../common/useFormat';
import { useTranslation } from '../common/useTranslation';

export interface CountdownProps {
  tournament: Tournament;
  bouts: Bout[];
  bout: Bout;
  now: number;
}

interface BoutCountdown extends BoutEstimate {
  isInProgress: boolean;
  /** The estimated start on the hall's clock. */
  time: string;
  /** "3경기 남음 · 약 14:20". */
  summary: string;
}

export function useBoutCountdown({ tournament, bouts, bout, now }: CountdownProps): BoutCountdown {
  const { t } = useTranslation();
  const { formatSeoulTime } = useFormat();
  const ringBouts = listRingBouts(bouts, bout);
  const estimate = estimateBout(tournament, ringBouts, bout, now);
  const isInProgress = findBoutInProgress(tournament, ringBouts, now)?.id === bout.id;
  const time = formatSeoulTime(estimate.startsAt);
  const summary = isInProgress
    ? t('tournaments.bouts.inProgress')
    : t('tournaments.own.summary', { count: estimate.remainingCount, time });
  return { ...estimate, isInProgress, time, summary };
}
