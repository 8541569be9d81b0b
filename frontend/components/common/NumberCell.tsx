import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NumberCellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isHighlighted?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One day, hour or minute in a picker's grid. */
export function NumberCell({
  text,
  isSelected,
  isHighlighted = false,
  ...touchableProps
}: NumberCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} aria-selected={isSelected} style={styles.target}>
      <View
        style={[styles.cell, isHighlighted && styles.highlighted, isSelected && styles.selected]}
      >
        <Text variant="numeralSmall" color={isSelected ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flex: 1, padding: spacing.xxs },
  cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  highlighted: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
}));
