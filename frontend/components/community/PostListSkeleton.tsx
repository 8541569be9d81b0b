import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { GUTTER, radius, spacing } from '../theme/tokens';

export function PostListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column gap="sm" style={styles.list}>
        {[0, 1, 2, 3].map((index) => (
          <Card key={index}>
            <Row gap="md">
              <Column gap="md" style={styles.text}>
                <Skeleton width={64} height={12} />
                <Skeleton width="85%" height={18} />
                <Skeleton width="100%" height={28} />
                <Skeleton width={120} height={12} />
              </Column>
              <Skeleton width={76} height={76} borderRadius={radius.md} />
            </Row>
          </Card>
        ))}
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  text: { flex: 1 },
});
