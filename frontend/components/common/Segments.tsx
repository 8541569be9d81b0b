import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic } from '../../lib/haptics';
import { createStyles } from '../theme/createStyles';
import { radius, shadows, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();

  function selectValue(nextValue: Value): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text variant="label" isBold color={isSelected ? 'primaryText' : 'textSecondary'}>
                  {option.count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.md,
    backgroundColor: isDark ? colors.surface : colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.md - 3,
  },
  selected: { backgroundColor: isDark ? colors.border : colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
}));
