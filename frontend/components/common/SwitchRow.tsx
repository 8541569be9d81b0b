import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { playHaptic } from '../../lib/haptics';
import { useTheme } from '../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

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
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ false: colors.borderStrong, true: colors.primary }}
            thumbColor={colors.white}
          />
        </View>
      }
    />
  );
}
