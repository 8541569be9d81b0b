import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/tokens';
import { Row } from './Stack';
import { Text } from './Text';

interface TabHeaderProps {
  title: string | ReactElement;
  /** Icon buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // An icon button's own padding completes the right gutter.
  header: { minHeight: 56, paddingLeft: GUTTER, paddingRight: GUTTER / 2 },
  title: { flex: 1 },
});
