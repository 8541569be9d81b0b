import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column, Row } from '../common/Stack';
import { GUTTER, radius } from '../theme/tokens';

export function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column gap="lg" style={{ paddingHorizontal: GUTTER }}>
        <Row gap="lg">
          <Skeleton width={72} height={72} borderRadius={radius.pill} />
          <Column gap="sm">
            <Skeleton width={140} height={24} />
            <Skeleton width={100} height={16} />
          </Column>
        </Row>
        <Skeleton width="100%" height={48} borderRadius={radius.md} />
        <Skeleton width="100%" height={86} borderRadius={radius.lg} />
        <Skeleton width="100%" height={220} borderRadius={radius.lg} />
      </Column>
    </SkeletonGroup>
  );
}
