import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tones, type Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import type { ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const color = tones[tone].foreground;
  return (
    <Card tone={tone} style={[styles.notice, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'info-outline'} color={color} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="label" isBold>
            {title}
          </Text>
        )}
        <Text variant="bodySmall" role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" isBold color={color}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  content: { flex: 1, gap: spacing.xxs },
  action: { justifyContent: 'center', marginTop: -6, marginBottom: -spacing.md },
});
