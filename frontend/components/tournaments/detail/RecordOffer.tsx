import type { FightResult } from '@onetwo/domain/profile/fightResult';
import type { ReactElement } from 'react';
import { useFormat } from '../../../hooks/common/useFormat';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useFightResults, useSaveFightResult } from '../../../hooks/profile/useFightResults';
import { playHaptic } from '../../../lib/haptics';
import { confirmAction } from '../../../store/dialogStore';
import { requireMember } from '../../../store/signInPromptStore';
import { showToast } from '../../../store/toastStore';
import { OfferTile } from './OfferTile';

/** Offers a finished bout for the member's record, until the record holds it. */
export function RecordOffer({
  uid,
  result,
}: {
  uid: string;
  result: FightResult;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { data: savedResults } = useFightResults(uid);
  const saveResult = useSaveFightResult();
  if (!savedResults || savedResults.some(({ id }) => id === result.id)) return null;
  const summary = t(`tournaments.record.${result.outcome}`, {
    opponent: result.opponentName,
    method: t(`tournaments.methodNames.${result.method}`),
  });

  function reportSaved(): void {
    playHaptic('success');
    showToast('success', t('tournaments.record.added'));
  }

  async function addResult(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'military-tech',
      title: summary,
      message: `${result.tournamentName}\n${formatDate(result.date)} · ${result.weightClass}\n${t('tournaments.record.isPublic')}`,
      confirmLabel: t('common.actions.add'),
    });
    if (isConfirmed) saveResult.mutate({ uid, result }, { onSuccess: reportSaved });
  }

  return (
    <OfferTile
      icon="military-tech"
      message={summary}
      action={{ label: t('tournaments.record.add'), onPress: () => requireMember(addResult) }}
      isLoading={saveResult.isPending}
    />
  );
}
