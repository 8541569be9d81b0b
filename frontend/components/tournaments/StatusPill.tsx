import { getSeoulDate } from '@onetwo/domain/common/calendar';
import { getRegistrationStatus } from '@onetwo/domain/tournaments/registration';
import { getTournamentPhase, type Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Pill } from '../common/Pill';

const PHASE_TONES = { live: 'primary', finished: 'neutral', cancelled: 'danger' } as const;
const CLOSING_SOON_DAYS = 3;

/** The registration status before a tournament starts, and its phase afterwards. */
export function StatusPill({
  tournament,
  now,
}: {
  tournament: Tournament;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const phase = getTournamentPhase(tournament, getSeoulDate(now));
  if (phase !== 'upcoming') {
    const icon = phase === 'live' ? 'sensors' : undefined;
    return <Pill label={t(`tournaments.phases.${phase}`)} tone={PHASE_TONES[phase]} icon={icon} />;
  }
  const status = getRegistrationStatus(tournament, now);
  if (status.state === 'closed') return <Pill label={t('tournaments.registration.closed')} />;
  const { state, dayCount } = status;
  const openTone = dayCount <= CLOSING_SOON_DAYS ? 'warning' : 'primary';
  return (
    <Pill
      tone={state === 'open' ? openTone : 'info'}
      label={
        dayCount === 0
          ? t(`tournaments.registration.${state}Today`)
          : t(`tournaments.registration.${state}`, { count: dayCount })
      }
    />
  );
}
