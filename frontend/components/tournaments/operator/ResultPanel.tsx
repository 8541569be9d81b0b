import {
  BOUT_METHODS,
  CORNERS,
  isDoubleWithdrawal,
  NO_OUTCOME,
  type Bout,
  type Corner,
  type Outcome,
} from '@onetwo/domain/tournaments/bout';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { playHaptic } from '../../../lib/haptics';
import { Button } from '../../common/Button';
import { ChoiceField } from '../../common/ChoiceField';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { CornerCard } from '../bouts/CornerCard';

const TIED_OUTCOMES = [
  { name: 'draw', outcome: { ...NO_OUTCOME, result: 'draw' } },
  { name: 'noContest', outcome: { ...NO_OUTCOME, result: 'noContest' } },
  { name: 'bothWithdrew', outcome: { ...NO_OUTCOME, result: 'noContest', method: 'walkover' } },
] as const;

interface ResultPanelProps {
  bout: Bout;
  boutsById: ReadonlyMap<string, Bout>;
  /** The outcome that is being saved, if any. */
  pendingOutcome: Outcome | null;
  onSubmit: (outcome: Outcome) => void;
}

/** The winner, then the method, which saves: with the tap on the bout, three taps. */
export function ResultPanel({
  bout,
  boutsById,
  pendingOutcome,
  onSubmit,
}: ResultPanelProps): ReactElement {
  const { t } = useTranslation();
  const [winner, setWinner] = useState<Corner | null>(null);
  const isSaving = pendingOutcome !== null;
  const isTied =
    (bout.result === 'draw' || bout.result === 'noContest') && !isDoubleWithdrawal(bout);

  function selectWinner(corner: Corner): void {
    playHaptic('selection');
    setWinner(corner);
  }

  return (
    <Column gap="sm">
      {isTied && (
        <ChoiceField
          label={t('tournaments.ringside.whoAdvances')}
          options={CORNERS.map((value) => ({ value, label: bout[`${value}Name`] ?? '' }))}
          value={bout.advancingCorner}
          onChange={(advancingCorner) =>
            onSubmit({ ...NO_OUTCOME, result: bout.result, advancingCorner })
          }
        />
      )}
      <Row gap="sm">
        {CORNERS.map((corner) => (
          <CornerCard
            key={corner}
            bout={bout}
            corner={corner}
            boutsById={boutsById}
            label={t('tournaments.ringside.selectWinner', { name: bout[`${corner}Name`] })}
            isSelected={corner === winner}
            onPress={() => selectWinner(corner)}
          />
        ))}
      </Row>
      <Text variant="label" aria-live="polite">
        {winner
          ? t('tournaments.ringside.chooseMethod', { name: bout[`${winner}Name`] })
          : t('tournaments.ringside.chooseWinner')}
      </Text>
      <Row gap="sm" isWrapping style={styles.grid}>
        {BOUT_METHODS.map((method) => (
          <Button
            key={method}
            size="small"
            label={t(`tournaments.methodNames.${method}`)}
            variant={winner ? 'tonal' : 'secondary'}
            disabled={winner === null || isSaving}
            isLoading={pendingOutcome?.result === winner && pendingOutcome?.method === method}
            onPress={() => onSubmit({ ...NO_OUTCOME, result: winner, method })}
            style={styles.option}
          />
        ))}
      </Row>
      <Row gap="sm" isWrapping style={styles.grid}>
        {TIED_OUTCOMES.map(({ name, outcome }) => (
          <Button
            key={name}
            size="small"
            variant="secondary"
            label={t(`tournaments.results.${name}`)}
            disabled={isSaving}
            isLoading={pendingOutcome === outcome}
            onPress={() => onSubmit(outcome)}
            style={styles.option}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  option: { flexGrow: 1, flexBasis: '30%', minHeight: 52, paddingHorizontal: 2 },
});
