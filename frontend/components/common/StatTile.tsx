import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: Tone;
  caption?: string;
  onPress?: () => void;
}

/** Shares the width of its row with its siblings. */
export function StatTile({
  label,
  value,
  icon,
  tone,
  caption,
  onPress,
}: StatTileProps): ReactElement {
  const { isCompact } = useTheme();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row gap="xs" justify="space-between" isWrapping>
        {icon && !isCompact && <IconTile icon={icon} tone={tone} size={28} />}
        <Text variant="numeral" color={tone === 'danger' ? 'danger' : 'text'}>
          {value}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: 10,
  },
});
