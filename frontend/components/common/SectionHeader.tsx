import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={style}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="ghost" size="small" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { marginVertical: -spacing.sm, paddingHorizontal: 0, justifyContent: 'flex-end' },
});
