import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { GUTTER, radius } from '../theme/tokens';

export function PostSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column gap="lg" style={styles.article}>
        <Skeleton width="80%" height={26} />
        <Row gap="md">
          <Skeleton width={40} height={40} borderRadius={radius.pill} />
          <Skeleton width={140} height={16} />
        </Row>
        <Skeleton width="100%" height={16} />
        <Skeleton width="100%" height={16} />
        <Skeleton width="60%" height={16} />
        <Skeleton width="100%" height={220} borderRadius={radius.lg} />
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ article: { padding: GUTTER } });
