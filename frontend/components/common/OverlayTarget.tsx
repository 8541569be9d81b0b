import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayTargetProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides `children` from screen readers while an overlay covers them. Android ignores aria-modal. */
export function OverlayTarget({ isCovered, children }: OverlayTargetProps): ReactElement {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.target}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
});
