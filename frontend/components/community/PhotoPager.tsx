import { toDraftPhoto } from '@onetwo/domain/media/photo';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../media/Photo';
import { PhotoViewer } from '../media/PhotoViewer';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

const ASPECT_RATIO = 4 / 3;

export function PhotoPager({ photoKeys }: { photoKeys: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photoKeys.map((photoKey, index) => (
          <Touchable
            key={photoKey}
            label={t('community.post.photo', { number: index + 1, total: photoKeys.length })}
            onPress={() => setViewedIndex(index)}
            style={{ width, height: width / ASPECT_RATIO }}
          >
            {/* Only the neighbouring pages are downloaded. */}
            {Math.abs(index - pageIndex) <= 1 && (
              <Photo mediaKey={photoKey} style={StyleSheet.absoluteFill} />
            )}
          </Touchable>
        ))}
      </ScrollView>
      {photoKeys.length > 1 && (
        <View style={styles.counter} aria-hidden>
          <Text variant="caption" color="white" isBold>
            {pageIndex + 1} / {photoKeys.length}
          </Text>
        </View>
      )}
      <PhotoViewer
        photos={photoKeys.map(toDraftPhoto)}
        index={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { aspectRatio: ASPECT_RATIO, borderRadius: radius.lg, overflow: 'hidden' },
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
