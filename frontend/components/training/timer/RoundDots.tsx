import type { TimerPhase } from '@onetwo/domain/training/timerPhases';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../common/Stack';
import { radius } from '../../theme/tokens';
import type { TimerPalette } from './TimerFace';

/** With more rounds than this, the marks touch and read as one bar. */
const MAX_SEPARATED_COUNT = 30;

interface RoundDotsProps {
  roundCount: number;
  phase: TimerPhase | undefined;
  palette: TimerPalette;
}

/** One mark for each round: filled once it is over, and outlined while it is in progress. */
export function RoundDots({ roundCount, phase, palette }: RoundDotsProps): ReactElement {
  const currentIndex = phase ? phase.roundNumber - 1 : roundCount;
  return (
    <Row aria-hidden gap={roundCount <= MAX_SEPARATED_COUNT ? 'xs' : undefined}>
      {Array.from({ length: roundCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            { backgroundColor: index < currentIndex ? palette.foreground : palette.track },
            index === currentIndex && { borderWidth: 2, borderColor: palette.foreground },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { flex: 1, height: 10, borderRadius: radius.pill } });
