import {
  getCurrentPhase,
  getPhases,
  getRemainingMs,
  summarizeWorkout,
  type Timer,
} from '@onetwo/domain/training/timer';
import { isInWarning } from '@onetwo/domain/training/timerCues';
import { calculateDurationMs, countRounds, formatClock } from '@onetwo/domain/training/timerPhases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { useExerciseName } from '../../../hooks/training/useExerciseName';
import { useTimerStore } from '../../../store/timerStore';
import { FocusedStatusBar } from '../../common/FocusedStatusBar';
import { Column, Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { timerColors } from '../../theme/fixedColors';
import { GUTTER, spacing } from '../../theme/tokens';
import { RoundDots } from './RoundDots';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';

type PaletteName = keyof typeof timerColors;
export type TimerPalette = (typeof timerColors)[PaletteName];

function getPaletteName(timer: Timer): PaletteName {
  const kind = getCurrentPhase(timer)?.kind;
  if (!kind) return 'finished';
  if (kind === 'preparation' || timer.measuredAt === null) return 'prepare';
  return isInWarning(timer) ? 'warning' : kind;
}

interface TimerFaceProps {
  timer: Timer;
  onStop: () => void;
  onLog: () => void;
}

/** Text here has fixed sizes: it is already as large as the screen allows. */
export function TimerFace({ timer, onStop, onLog }: TimerFaceProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getName = useExerciseName();
  const isInterrupted = useTimerStore((state) => state.isInterrupted);
  const paletteName = getPaletteName(timer);
  const palette = timerColors[paletteName];
  const textStyle = { color: palette.foreground };
  const remainingPhases = getPhases(timer).slice(timer.phaseIndex);
  const [phase, ...laterPhases] = remainingPhases;
  const totalRemainingSec = Math.ceil(
    (calculateDurationMs(remainingPhases) - timer.phaseElapsedMs) / 1000,
  );
  const roundCount = countRounds(timer.items);

  function describeNextStep(): string {
    if (!phase) return t('timer.finishedHint');
    if (isInterrupted)
      return t('timer.interrupted', { count: countRounds(summarizeWorkout(timer).rows) });
    const nextRound = laterPhases.find(({ kind }) => kind === 'work');
    return nextRound
      ? t('timer.nextExercise', { exercise: getName(nextRound.exercise) })
      : t('timer.lastRound');
  }

  const heading =
    phase?.kind === 'work'
      ? getName(phase.exercise)
      : t(`timer.phases.${phase?.kind ?? 'finished'}`);
  const padding = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.xl,
  };

  return (
    <View style={[styles.screen, padding, { backgroundColor: palette.background }]}>
      <FocusedStatusBar
        style={paletteName === 'work' || paletteName === 'warning' ? 'dark' : 'light'}
      />
      <Column gap="md">
        <Row gap="md" justify="space-between">
          <Text
            variant="subheading"
            fontSize={15}
            numberOfLines={1}
            style={[styles.routineName, textStyle]}
          >
            {timer.routineName}
          </Text>
          <Text variant="subheading" fontSize={15} style={[styles.totalTime, textStyle]}>
            {t('timer.totalRemaining', { time: formatClock(totalRemainingSec) })}
          </Text>
        </Row>
        <RoundDots roundCount={roundCount} phase={phase} palette={palette} />
      </Column>
      <Text
        role="heading"
        aria-live="polite"
        variant="display"
        fontSize={heading.length > 10 ? 32 : 44}
        align="center"
        numberOfLines={2}
        style={[styles.heading, textStyle]}
      >
        {heading}
      </Text>
      <TimerDial
        remainingMs={getRemainingMs(timer)}
        phase={phase}
        roundCount={roundCount}
        isPaused={timer.measuredAt === null}
        palette={palette}
      />
      <Text
        variant="title"
        fontSize={isInterrupted || !phase ? 16 : 22}
        align="center"
        numberOfLines={3}
        style={textStyle}
      >
        {describeNextStep()}
      </Text>
      <TimerControls timer={timer} palette={palette} onStop={onStop} onLog={onLog} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.lg, paddingHorizontal: GUTTER },
  routineName: { flexShrink: 1 },
  totalTime: { fontVariant: ['tabular-nums'] },
  heading: { marginTop: spacing.md },
});
