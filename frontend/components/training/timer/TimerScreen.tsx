import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimerStore } from '../../../store/timerStore';
import { timerColors } from '../../theme/fixedColors';
import { RunningTimer } from './RunningTimer';

export function TimerScreen(): ReactElement {
  const timer = useTimerStore((state) => state.timer);
  const [hasEnded, setHasEnded] = useState(false);

  function clearTimer(): void {
    setHasEnded(true);
    useTimerStore.setState({ timer: null });
  }

  if (timer) return <RunningTimer timer={timer} onEnd={clearTimer} />;
  // A link or an old notification can open this route when no workout is in progress.
  if (timer === null && !hasEnded) return <Redirect href="/routines" />;
  return <View style={styles.blank} />;
}

const styles = StyleSheet.create({
  blank: { flex: 1, backgroundColor: timerColors.finished.background },
});
