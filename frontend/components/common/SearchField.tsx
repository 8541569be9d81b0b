import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.box, styles.box, style]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        style={[inputStyles.content, styles.input]}
      />
      {props.value !== '' && (
        <IconButton
          icon="cancel"
          color="borderStrong"
          label={t('ui.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: MIN_TOUCH_SIZE, paddingLeft: spacing.md },
  input: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm, paddingVertical: 0 },
});
