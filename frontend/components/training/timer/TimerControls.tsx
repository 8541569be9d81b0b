import {
  getCurrentPhase,
  pauseTimer,
  resumeTimer,
  skipPhase,
  type Timer,
} from '@onetwo/domain/training/timer';
import { getBell } from '@onetwo/domain/training/timerCues';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../hooks/common/useTranslation';
import { playHaptic } from '../../../lib/haptics';
import { playTimerCue } from '../../../services/training/timerSounds';
import { updateTimer, useTimerStore } from '../../../store/timerStore';
import { Icon, type IconName } from '../../common/Icon';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { radius, spacing } from '../../theme/tokens';
import type { TimerPalette } from './TimerFace';

// Sized for a gloved hand.
const CONTROL_SIZE = 76;
const PRIMARY_CONTROL_SIZE = 100;

interface ControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  palette: TimerPalette;
  isPrimary?: boolean;
}

function Control({ icon, label, onPress, palette, isPrimary = false }: ControlProps): ReactElement {
  const size = isPrimary ? PRIMARY_CONTROL_SIZE : CONTROL_SIZE;
  const backgroundColor = isPrimary ? palette.foreground : palette.track;

  function handlePress(): void {
    playHaptic('medium');
    onPress();
  }

  return (
    <Touchable label={label} onPress={handlePress} style={styles.control}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
        <Icon
          name={icon}
          size={size / 2}
          style={{ color: isPrimary ? palette.background : palette.foreground }}
        />
      </View>
      <Text
        variant="label"
        fontSize={14}
        isBold
        align="center"
        style={{ color: palette.foreground }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function skipWithBell(): void {
  const timer = updateTimer(skipPhase);
  if (timer && timer.measuredAt !== null) playTimerCue(getBell(getCurrentPhase(timer)));
}

interface TimerControlsProps {
  timer: Timer;
  palette: TimerPalette;
  onStop: () => void;
  onLog: () => void;
}

export function TimerControls({ timer, palette, onStop, onLog }: TimerControlsProps): ReactElement {
  const { t } = useTranslation();
  const isInterrupted = useTimerStore((state) => state.isInterrupted);
  const isFinished = getCurrentPhase(timer) === undefined;
  const isPaused = timer.measuredAt === null;

  return (
    <Row style={styles.controls}>
      <Control icon="stop" label={t('timer.controls.stop')} onPress={onStop} palette={palette} />
      {!isFinished && (
        <Control
          isPrimary
          icon={isPaused ? 'play-arrow' : 'pause'}
          label={t(isPaused ? 'timer.controls.resume' : 'timer.controls.pause')}
          onPress={() => updateTimer(isPaused ? resumeTimer : pauseTimer)}
          palette={palette}
        />
      )}
      {isFinished || isInterrupted ? (
        <Control icon="edit" label={t('common.actions.save')} onPress={onLog} palette={palette} />
      ) : (
        <Control
          icon="skip-next"
          label={t('timer.controls.skip')}
          onPress={skipWithBell}
          palette={palette}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end', justifyContent: 'space-around', marginTop: spacing.sm },
  control: { alignItems: 'center', gap: spacing.sm },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
