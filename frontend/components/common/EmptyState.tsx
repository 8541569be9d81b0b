import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodySmall" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 300 },
  action: { minWidth: 148, marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
