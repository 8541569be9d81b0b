import { applyResult, hasEnteredResult } from '@onetwo/domain/tournaments/advancement';
import {
  CORNERS,
  hasBothEntrants,
  NO_OUTCOME,
  type Bout,
  type Outcome,
} from '@onetwo/domain/tournaments/bout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useTournamentMutation } from '../../../hooks/tournaments/useTournamentMutation';
import { playHaptic } from '../../../lib/haptics';
import { confirmAction, confirmDeletion } from '../../../store/dialogStore';
import { Button } from '../../common/Button';
import { Divider } from '../../common/Divider';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import type { BoutIndex } from '../boutIndex';
import { formatBoutTitle, formatSlot, formatTiedResult } from '../boutLabels';
import { CornerCard } from '../bouts/CornerCard';
import { ResultPanel } from './ResultPanel';

interface RingsideSheetProps {
  tournamentId: string;
  index: BoutIndex;
  bout: Bout;
  onMove: () => void;
  onClose: () => void;
}

export function RingsideSheet({
  tournamentId,
  index,
  bout,
  onMove,
  onClose,
}: RingsideSheetProps): ReactElement {
  const { t } = useTranslation();
  const recordResult = useTournamentMutation('recordResult');
  const deleteBout = useTournamentMutation('deleteBout');
  const boutInput = { tournamentId, boutId: bout.id };
  const tiedResult = formatTiedResult(t, bout);

  function finishEntry(): void {
    playHaptic('success');
    onClose();
  }

  async function submitOutcome(outcome: Outcome): Promise<void> {
    const { clearedBouts } = applyResult(index.bouts, bout, outcome, Date.now());
    const slots = clearedBouts.map((clearedBout) => formatSlot(t, clearedBout)).join(', ');
    const isConfirmed =
      (clearedBouts.length === 0 && outcome.result !== null) ||
      (await confirmAction({
        title: t(
          outcome.result ? 'tournaments.ringside.correctTitle' : 'tournaments.ringside.clearTitle',
        ),
        message: slots ? t('tournaments.ringside.clearsLater', { slots }) : undefined,
        confirmLabel: t('common.actions.confirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    const clearedBoutIds = clearedBouts.map(({ id }) => id);
    recordResult.mutate(
      { ...boutInput, expectedRevision: bout.revision, outcome, clearedBoutIds },
      { onSuccess: finishEntry },
    );
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('tournaments.ringside.deleteTitle', { slot: formatSlot(t, bout) }),
    );
    if (isConfirmed) deleteBout.mutate(boutInput, { onSuccess: onClose });
  }

  function openEditor(): void {
    onClose();
    router.push(`/operator/tournaments/${tournamentId}/bout?boutId=${bout.id}`);
  }

  return (
    <Sheet isOpen onClose={onClose} title={formatSlot(t, bout)}>
      <Text variant="bodySmall" color="textSecondary">
        {formatBoutTitle(t, bout, index.roundSizes.get(bout.id))}
      </Text>
      {tiedResult && <Notice tone="warning" icon="balance" message={tiedResult} />}
      {hasBothEntrants(bout) ? (
        // Another operator's change resets the half-entered result, so that it cannot overwrite it.
        <ResultPanel
          key={bout.revision}
          bout={bout}
          boutsById={index.boutsById}
          pendingOutcome={recordResult.isPending ? recordResult.variables.outcome : null}
          onSubmit={submitOutcome}
        />
      ) : (
        <>
          <Row gap="sm">
            {CORNERS.map((corner) => (
              <CornerCard key={corner} bout={bout} corner={corner} boutsById={index.boutsById} />
            ))}
          </Row>
          {bout.result === null && (
            <Notice tone="neutral" message={t('tournaments.errors.cornerUndecided')} />
          )}
        </>
      )}
      <Divider />
      <Row gap="sm" isWrapping>
        <Button
          size="small"
          variant="tonal"
          icon="edit"
          label={t('common.actions.edit')}
          onPress={openEditor}
          style={styles.action}
        />
        <Button
          size="small"
          variant="tonal"
          icon="swap-vert"
          label={t('tournaments.ringside.move')}
          onPress={onMove}
          style={styles.action}
        />
        {hasEnteredResult(bout) ? (
          <Button
            size="small"
            variant="danger"
            icon="undo"
            label={t('tournaments.ringside.clearResult')}
            disabled={recordResult.isPending}
            onPress={() => submitOutcome(NO_OUTCOME)}
            style={styles.action}
          />
        ) : (
          <Button
            size="small"
            variant="danger"
            icon="delete-outline"
            label={t('common.actions.delete')}
            isLoading={deleteBout.isPending}
            onPress={handleDelete}
            style={styles.action}
          />
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
