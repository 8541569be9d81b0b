import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, radius, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Column, Row } from './Stack';

interface ListSkeletonProps {
  rowCount?: number;
  variant?: 'row' | 'card';
  hasGutter?: boolean;
}

export function ListSkeleton({
  rowCount = 5,
  variant = 'row',
  hasGutter = true,
}: ListSkeletonProps): ReactElement {
  const Container = variant === 'card' ? Card : Column;
  return (
    <SkeletonGroup style={[styles.list, hasGutter && styles.gutter]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Container key={index}>
          <Row gap="md" style={styles.row}>
            <Skeleton width={48} height={48} borderRadius={radius.lg} />
            <Column gap="sm" style={styles.lines}>
              <Skeleton width="55%" height={16} />
              <Skeleton width="85%" height={12} />
            </Column>
          </Row>
        </Container>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingVertical: spacing.md, overflow: 'hidden' },
  gutter: { paddingHorizontal: GUTTER },
  row: { paddingVertical: spacing.xs },
  lines: { flex: 1 },
});
