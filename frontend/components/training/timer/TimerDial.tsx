import { formatClock, type TimerPhase } from '@onetwo/domain/training/timerPhases';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { Text } from '../../common/Text';
import { GUTTER } from '../../theme/tokens';
import { ProgressRing } from './ProgressRing';
import type { TimerPalette } from './TimerFace';

/** The digits' size as a fraction of the ring's, by the number of characters. */
function getDigitScale(text: string): number {
  if (text.length <= 2) return 0.5;
  return text.length <= 4 ? 0.35 : 0.27;
}

interface TimerDialProps {
  remainingMs: number;
  phase: TimerPhase | undefined;
  roundCount: number;
  isPaused: boolean;
  palette: TimerPalette;
}

export function TimerDial({
  remainingMs,
  phase,
  roundCount,
  isPaused,
  palette,
}: TimerDialProps): ReactElement {
  const { t } = useTranslation();
  const maxSize = useWindowDimensions().width - 2 * GUTTER;
  const [availableHeight, setAvailableHeight] = useState(maxSize);
  const size = Math.min(maxSize, availableHeight);
  const remainingSec = Math.ceil(remainingMs / 1000);
  const digits = phase?.kind === 'preparation' ? String(remainingSec) : formatClock(remainingSec);
  const round = { round: phase?.roundNumber ?? roundCount, total: roundCount };
  const textStyle = { color: palette.foreground };

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.dial, { width: size, height: size }]}>
        <ProgressRing
          size={size}
          remainingMs={remainingMs}
          durationMs={phase?.durationMs ?? 1}
          isPaused={isPaused}
          palette={palette}
        />
        <Text
          aria-label={t('timer.roundProgress', round)}
          variant="numeral"
          fontSize={size * 0.062}
          style={[styles.caption, { top: size * 0.19 }, textStyle]}
        >
          {t('timer.roundCounter', round)}
        </Text>
        <Text
          role="timer"
          variant="numeralLarge"
          fontSize={size * getDigitScale(digits)}
          style={[{ letterSpacing: -size * 0.012 }, textStyle]}
        >
          {digits}
        </Text>
        {isPaused && phase && (
          <Text
            variant="title"
            fontSize={size * 0.062}
            style={[styles.caption, { bottom: size * 0.17 }, textStyle]}
          >
            {t('timer.paused')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  caption: { position: 'absolute', letterSpacing: 1 },
});
