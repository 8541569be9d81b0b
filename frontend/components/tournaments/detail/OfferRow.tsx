import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from '../../common/Button';
import { Card } from '../../common/Card';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';
import { spacing } from '../../theme/tokens';

interface OfferRowProps {
  icon: IconName;
  message: string;
  action: ButtonAction;
  isLoading: boolean;
}

export function OfferRow({ icon, message, action, isLoading }: OfferRowProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.row}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      <Button
        {...action}
        variant="ghost"
        size="small"
        isLoading={isLoading}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  message: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.sm },
  button: { maxWidth: '48%' },
});
