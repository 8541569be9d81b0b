import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic } from '../../lib/haptics';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
  style,
}: CheckboxProps): ReactElement {
  const styles = useStyles();

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={toggleValue}
      style={[styles.row, style]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" size={16} color="onPrimary" />}
      </View>
      {!isLabelHidden && (
        <Text variant="bodySmall" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: 7,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
