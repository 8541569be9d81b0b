import { isSameRingDay, type Bout, type RingDay } from '@onetwo/domain/tournaments/bout';
import { getNextOrder } from '@onetwo/domain/tournaments/boutEdits';
import { boutOrderSchema } from '@onetwo/domain/tournaments/operatorInputs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../hooks/common/useTranslation';
import type { TournamentData } from '../../../hooks/tournaments/useTournament';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';
import { formatSlot } from '../boutLabels';
import { RingDayFields } from './RingDayFields';

interface MoveBoutSheetProps extends TournamentData {
  bout: Bout;
  onClose: () => void;
}

export function MoveBoutSheet({
  tournament,
  bouts,
  bout,
  onClose,
}: MoveBoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const moveBout = useTournamentMutation('moveBout');
  const [ringDay, setRingDay] = useState<RingDay>({ date: bout.date, ring: bout.ring });
  const [orderText, setOrderText] = useState(String(bout.order));
  const { data: order, error } = boutOrderSchema.safeParse(Number(orderText));

  function selectRingDay(nextRingDay: RingDay): void {
    setRingDay(nextRingDay);
    setOrderText(
      String(isSameRingDay(bout, nextRingDay) ? bout.order : getNextOrder(bouts, nextRingDay)),
    );
  }

  function submitMove(): void {
    if (order)
      moveBout.mutate(
        { tournamentId: tournament.id, boutId: bout.id, ...ringDay, order },
        { onSuccess: onClose },
      );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('tournaments.ringside.moveTitle', { slot: formatSlot(t, bout) })}
    >
      <RingDayFields tournament={tournament} value={ringDay} onChange={selectRingDay} />
      <TextField
        label={t('tournaments.boutForm.order')}
        hint={t('tournaments.ringside.moveHint')}
        inputMode="numeric"
        value={orderText}
        onChangeText={setOrderText}
        error={error?.issues[0]?.message}
      />
      <Button
        size="large"
        label={t('tournaments.ringside.move')}
        disabled={!order}
        isLoading={moveBout.isPending}
        onPress={submitMove}
      />
    </Sheet>
  );
}
