import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { GUTTER, radius, spacing } from '../theme/tokens';

const BUBBLE_WIDTHS = [200, 140, 230, 170];

export function ThreadSkeleton(): ReactElement {
  return (
    <View style={styles.thread}>
      <SkeletonGroup>
        {BUBBLE_WIDTHS.map((width, index) => (
          <View key={width} style={[styles.row, index % 2 === 1 && styles.ownRow]}>
            <Skeleton width={width} height={44} borderRadius={radius.lg} />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: GUTTER },
  row: { marginBottom: spacing.md },
  ownRow: { alignItems: 'flex-end' },
});
