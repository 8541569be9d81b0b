import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../common/Skeleton';
import { Column } from '../../common/Stack';
import { GUTTER, radius, spacing } from '../../theme/tokens';

/** The heights of the weekly report, the grid and the badges. */
const CARD_HEIGHTS = [300, 280, 150];

export function LogSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Column gap="md" style={styles.cards}>
        {CARD_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} borderRadius={radius.lg} />
        ))}
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ cards: { paddingHorizontal: GUTTER, paddingTop: spacing.xs } });
