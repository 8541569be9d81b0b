import type { LikeTarget } from '@onetwo/domain/community/like';
import { useState, type ReactElement } from 'react';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useFormat } from '../../hooks/common/useFormat';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useLike } from '../../hooks/community/useLike';
import { playHaptic } from '../../lib/haptics';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { createStyles } from '../theme/createStyles';
import { radius, spacing } from '../theme/tokens';

const PULSE = {
  animationName: { '50%': { transform: [{ scale: 1.3 }] } },
  animationDuration: 220,
} satisfies CSSAnimationProperties;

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
  // A list reuses this button for other rows, which must not pulse.
  const [tappedId, setTappedId] = useState<string | null>(null);
  const targetId = commentId ?? postId;
  const label = t('community.post.like', { count: likeCount });
  const color = isLiked ? 'primaryText' : 'textSecondary';

  function handlePress(): void {
    toggleLike();
    setTappedId(targetId);
    if (!isLiked) playHaptic('light');
  }

  const icon = (
    <Icon
      name={isLiked ? 'favorite' : 'favorite-border'}
      size={isProminent ? 20 : 16}
      color={color}
    />
  );
  return (
    <Touchable
      label={label}
      aria-selected={isLiked}
      onPress={handlePress}
      style={[styles.button, isProminent && [styles.prominent, isLiked && styles.liked]]}
    >
      {isLiked && tappedId === targetId ? (
        <Animated.View style={PULSE}>{icon}</Animated.View>
      ) : (
        icon
      )}
      {(isProminent || likeCount > 0) && (
        <Text variant={isProminent ? 'label' : 'caption'} color={color}>
          {isProminent ? label : formatNumber(likeCount)}
        </Text>
      )}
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
