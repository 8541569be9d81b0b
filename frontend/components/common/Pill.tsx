import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A status label. It stretches in a column, so put it in a `Row`. */
export function Pill({ label, tone = 'neutral', icon, style }: PillProps): ReactElement {
  const { colors, tones } = useTheme();
  const { foreground, tint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="micro" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
