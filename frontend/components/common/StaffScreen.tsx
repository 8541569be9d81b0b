import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../theme/tokens';
import { Screen } from './Screen';
import { Column } from './Stack';
import { StaffHeader } from './StaffHeader';

interface StaffScreenProps {
  title: string;
  subtitle: string;
  headerActions?: ReactNode;
  /** Tiles and segments, which stay above the scrolling `children`. */
  controls?: ReactNode;
  children: ReactNode;
}

export function StaffScreen({
  title,
  subtitle,
  headerActions,
  controls,
  children,
}: StaffScreenProps): ReactElement {
  return (
    <Screen
      header={
        <StaffHeader title={title} subtitle={subtitle}>
          {headerActions}
        </StaffHeader>
      }
    >
      <Column gap="md" style={controls ? styles.controls : styles.spacer}>
        {controls}
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  spacer: { height: spacing.sm },
});
