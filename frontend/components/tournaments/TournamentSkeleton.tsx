import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListSkeleton } from '../common/ListSkeleton';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { Column } from '../common/Stack';
import { GUTTER, radius, spacing } from '../theme/tokens';

/** The heights of the top card, the segments and the search field. */
const BLOCK_HEIGHTS = [120, 44, 44];

export function TournamentSkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup>
        <Column gap="sm" style={styles.content}>
          {BLOCK_HEIGHTS.map((height, index) => (
            <Skeleton key={index} width="100%" height={height} borderRadius={radius.lg} />
          ))}
        </Column>
      </SkeletonGroup>
      <ListSkeleton rowCount={4} variant="card" />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.sm },
});
