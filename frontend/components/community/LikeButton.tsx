import type { LikeTarget } from '@onetwo/domain/community/like';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useFormat } from '../../hooks/common/useFormat';
import { useLike } from '../../hooks/community/useLike';
import { playHaptic } from '../../lib/haptics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

const PULSE_SCALE = 1.3;
const PULSE_TIMING = { duration: 110 };

interface LikeButtonProps extends LikeTarget {
  serverCount: number;
  /** The outlined button under a post, instead of the bare count of a row. */
  isProminent?: boolean;
}

export function LikeButton({
  postId,
  commentId,
  serverCount,
  isProminent = false,
}: LikeButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const { isLiked, likeCount, toggleLike } = useLike({ postId, commentId }, serverCount);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const label = t('community.post.like', { count: likeCount });
  const color = isLiked ? 'primaryText' : 'textSecondary';

  function handlePress(): void {
    toggleLike();
    if (isLiked) return;
    playHaptic('light');
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
  }

  return (
    <Touchable
      label={label}
      aria-selected={isLiked}
      onPress={handlePress}
      style={[styles.button, isProminent && [styles.prominent, isLiked && styles.liked]]}
    >
      <Animated.View style={pulseStyle}>
        <Icon
          name={isLiked ? 'favorite' : 'favorite-border'}
          size={isProminent ? 20 : 16}
          color={color}
        />
      </Animated.View>
      <Text variant={isProminent ? 'label' : 'caption'} color={color}>
        {isProminent ? label : formatNumber(likeCount)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  prominent: {
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  liked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
