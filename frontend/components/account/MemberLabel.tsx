import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useTheme } from '../theme/useTheme';
import { Avatar } from './Avatar';
import { MemberName } from './MemberName';

interface MemberLabelProps {
  /** Null for a deleted member. */
  userId: string | null;
  /** Follows the name, such as a time. */
  detail?: string;
  showsAvatar?: boolean;
  /** Opens the member's profile. Do not set it inside another control. */
  isLink?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A member on one line, as the author of something. Large text leaves no room for the gym. */
export function MemberLabel({
  userId,
  detail,
  showsAvatar = false,
  isLink = false,
  style,
}: MemberLabelProps): ReactElement {
  const { isCompact } = useTheme();
  const content = (
    <>
      {showsAvatar && <Avatar userId={userId} size={isLink ? 28 : 20} />}
      <MemberName userId={userId} variant={isLink ? 'label' : 'caption'} showsGym={!isCompact} />
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      )}
    </>
  );
  if (!isLink || userId === null) return <View style={[styles.label, style]}>{content}</View>;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/members/${userId}`)}
      style={[styles.label, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  detail: { flexShrink: 0 },
});
