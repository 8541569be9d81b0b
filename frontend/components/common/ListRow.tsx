import { createContext, use, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The horizontal padding of rows. It is zero outside a `ListGroup`, where the gutter applies. */
export const RowInsetContext = createContext(0);

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-selected'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  value?: string;
  onPress?: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  value,
  onPress,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { isCompact } = useTheme();
  const rowStyle = [styles.row, { paddingHorizontal: use(RowInsetContext) }, style];
  const content = (
    <>
      {leading}
      {icon && !isCompact && (
        <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} size={36} />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text color={isDestructive ? 'danger' : 'text'} style={styles.title}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="bodySmall" color="textSecondary" style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  // The value moves under the title when both do not fit on one line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1, fontWeight: '500' },
  value: { flexShrink: 1 },
});
