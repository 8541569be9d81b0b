import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../hooks/common/useTranslation';
import { goBack } from '../../lib/navigation';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export interface BackHeaderProps {
  title?: string | ReactElement;
  subtitle?: string;
  /** Shows a cross instead of an arrow. */
  isClose?: boolean;
  isOnBand?: boolean;
  onBack?: () => void;
  /** Icon buttons. */
  children?: ReactNode;
}

export function BackHeader({
  title,
  subtitle,
  isClose = false,
  isOnBand = false,
  onBack = goBack,
  children,
}: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const color = isOnBand ? 'onBand' : 'text';
  return (
    <Row style={[styles.header, { marginTop: insets.top }]}>
      <IconButton
        icon={isClose ? 'close' : 'arrow-back'}
        label={t(isClose ? 'common.actions.close' : 'common.actions.back')}
        color={color}
        onPress={onBack}
      />
      <View style={styles.title}>
        {typeof title === 'string' && title !== '' ? (
          <Text role="heading" variant="heading" color={color} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title || null
        )}
        {subtitle ? (
          <Text variant="caption" color={isOnBand ? 'onBand' : 'textSecondary'} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  title: { flex: 1, padding: spacing.xs },
});
