import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';
import { createStyles } from '../theme/createStyles';
import { GUTTER, radius, spacing } from '../theme/tokens';

const BUBBLE_WIDTHS = [200, 140, 230, 170];

export function ThreadSkeleton(): ReactElement {
  const styles = useStyles();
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

const useStyles = createStyles(() => ({
  thread: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: GUTTER },
  row: { marginBottom: spacing.md },
  ownRow: { alignItems: 'flex-end' },
}));
