import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { ReactElement } from 'react';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useSaveTournamentMode, useTournamentMode } from '../../../hooks/profile/useTournamentMode';
import { requireMember } from '../../../store/signInPromptStore';
import { showToast } from '../../../store/toastStore';
import { OfferTile } from './OfferTile';

/** Turns tournament mode on until the tournament's last day, unless it already covers that. */
export function TournamentModeOffer({
  tournament: { endDate },
}: {
  tournament: Tournament;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const mode = useTournamentMode();
  const saveMode = useSaveTournamentMode();
  if (mode.endDate !== null && mode.endDate >= endDate) return null;

  function enableMode(uid: string): void {
    const message = t('tournaments.mode.enabled', { date: formatDate(endDate) });
    saveMode.mutate({ uid, endDate }, { onSuccess: () => showToast('success', message) });
  }

  return (
    <OfferTile
      icon="visibility-off"
      message={t('tournaments.mode.offer')}
      action={{ label: t('tournaments.mode.enable'), onPress: () => requireMember(enableMode) }}
      isLoading={saveMode.isPending}
    />
  );
}
