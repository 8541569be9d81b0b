import { router } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RowInsetContext } from '../common/ListRow';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Avatar } from './Avatar';
import { MemberName } from './MemberName';

interface MemberRowProps {
  /** Null for a deleted member. */
  userId: string | null;
  subtitle?: string;
  showsGym?: boolean;
  /** Sits beside the pressable part, so it may be a button. */
  trailing?: ReactNode;
  /** Opens the member's profile by default. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function MemberRow({
  userId,
  subtitle,
  showsGym,
  trailing,
  onPress,
  style,
}: MemberRowProps): ReactElement {
  const { isCompact } = useTheme();
  const inset = use(RowInsetContext);
  // Inside a card, large text leaves room for the name and the trailing control only.
  const showsAvatar = !(isCompact && inset > 0 && trailing);
  const openProfile = (): void => router.push(`/members/${userId}`);
  return (
    <Row gap="sm" style={[{ paddingHorizontal: inset }, style]}>
      <Touchable
        disabled={userId === null && !onPress}
        onPress={() => (onPress ?? openProfile)()}
        style={styles.member}
      >
        {showsAvatar && <Avatar userId={userId} />}
        <Column gap="xxs" style={styles.text}>
          <Row style={styles.name}>
            <MemberName userId={userId} variant="subheading" showsGym={showsGym} />
          </Row>
          {subtitle ? (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: 10,
    opacity: 1,
  },
  text: { flex: 1 },
  name: { flexWrap: 'wrap', columnGap: 6, rowGap: spacing.xxs },
});
