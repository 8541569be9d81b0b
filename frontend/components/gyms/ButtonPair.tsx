import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';

interface ButtonPairProps {
  left: ComponentProps<typeof Button>;
  right: ComponentProps<typeof Button>;
}

/** Two buttons of equal size, such as reject and approve. */
export function ButtonPair({ left, right }: ButtonPairProps): ReactElement {
  return (
    <Row gap="sm">
      <Button size="small" {...left} style={styles.button} />
      <Button size="small" {...right} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignSelf: 'stretch' } });
