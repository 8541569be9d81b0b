import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { playHaptic } from '../../lib/haptics';
import { createStyles } from '../theme/createStyles';
import { radius, shadows, TRANSITION_DURATION_MS } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: TRANSITION_DURATION_MS,
} satisfies CSSTransitionProperties;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[
          styles.thumb,
          THUMB_TRANSITION,
          { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] },
        ]}
      />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the indicator only shows its state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
}));
