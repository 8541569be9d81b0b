import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ButtonAction } from '../../common/Button';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { createStyles } from '../../theme/createStyles';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface OfferTileProps {
  icon: IconName;
  message: string;
  action: ButtonAction;
  isLoading: boolean;
}

export function OfferTile({ icon, message, action, isLoading }: OfferTileProps): ReactElement {
  const styles = useStyles();
  const { colors, isCompact } = useTheme();
  return (
    <Touchable
      label={action.label}
      accessibilityHint={message}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={action.onPress}
      style={styles.tile}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors.primaryText} />}
      {!isLoading && !isCompact && <Icon name={icon} color="primaryText" />}
      <View>
        <Text variant="label" isBold color="primaryText">
          {action.label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.primaryTint,
  },
}));
