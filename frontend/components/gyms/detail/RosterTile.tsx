import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../account/Avatar';
import { MemberName } from '../../account/MemberName';
import { Touchable } from '../../common/Touchable';
import { spacing } from '../../theme/tokens';

export function RosterTile({ userId }: { userId: string }): ReactElement {
  return (
    <Touchable onPress={() => router.push(`/members/${userId}`)} style={styles.tile}>
      <Avatar userId={userId} size={52} />
      <MemberName userId={userId} variant="caption" showsGym={false} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.xs, maxWidth: 120, paddingHorizontal: spacing.xs },
});
