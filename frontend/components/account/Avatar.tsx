import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/account/useProfile';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Photo } from '../media/Photo';
import { getMonogramColor } from '../theme/fixedColors';
import { useTheme } from '../theme/useTheme';

interface AvatarProps {
  /** Null for a deleted member. */
  userId: string | null;
  size?: number;
}

export function Avatar({ userId, size = 40 }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { data: profile } = useProfile(userId);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (profile?.avatarKey) return <Photo mediaKey={profile.avatarKey} style={shape} />;

  const backgroundColor = profile ? getMonogramColor(profile.id) : colors.surfaceMuted;
  return (
    <View aria-hidden style={[styles.monogram, shape, { backgroundColor }]}>
      {profile ? (
        <Text isBold color="white" fontSize={Math.round(size * 0.44)}>
          {profile.nickname.charAt(0).toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.6} color="borderStrong" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ monogram: { alignItems: 'center', justifyContent: 'center' } });
