import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useUid } from '../../hooks/account/useSession';
import { useTranslation } from '../../hooks/common/useTranslation';
import { useFollow } from '../../hooks/profile/useFollow';
import { playHaptic } from '../../lib/haptics';
import { requireMember } from '../../store/signInPromptStore';
import { Button } from '../common/Button';

interface FollowButtonProps {
  userId: string;
  size?: 'small' | 'medium';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for the signed-in member's own id. */
export function FollowButton({
  userId,
  size = 'small',
  style,
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isOwnId = useUid() === userId;
  const { isFollowing, setFollowing } = useFollow(userId);
  if (isOwnId) return null;
  // A list has one small button a row, and a screen has only one primary action.
  const followVariant = size === 'small' ? 'tonal' : 'primary';

  function toggleFollow(uid: string): void {
    // A guest can sign in as the member whom they tapped.
    if (uid === userId) return;
    playHaptic('light');
    setFollowing(uid, !isFollowing);
  }

  return (
    <Button
      label={t(isFollowing ? 'profile.following' : 'profile.follow')}
      icon={isFollowing && size === 'medium' ? 'check' : undefined}
      variant={isFollowing ? 'secondary' : followVariant}
      size={size}
      style={style}
      onPress={() => requireMember(toggleFollow)}
    />
  );
}
