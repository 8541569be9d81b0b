import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** A large number followed by its small unit. */
export function Quantity({ value, unit }: { value: number; unit: string }): ReactElement {
  return (
    <Row gap="xxs" isWrapping style={styles.quantity}>
      <Text variant="numeral">{value}</Text>
      <Text variant="label" color="textSecondary">
        {unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ quantity: { alignItems: 'baseline' } });
