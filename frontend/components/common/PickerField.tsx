import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/common/useTranslation';
import { spacing } from '../theme/tokens';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputStyles } from './useInputStyles';

interface PickerFieldProps extends FieldProps {
  /** The current value as text, or null if there is none. */
  text: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is chosen elsewhere, usually in a sheet. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { label, error } = fieldProps;
  const isClearable = text !== null && onClear !== undefined;
  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.box, Boolean(error) && inputStyles.invalid]}>
        <Touchable
          label={`${label}, ${text ?? placeholder}`}
          onPress={() => onPress()}
          style={[inputStyles.content, styles.value]}
        >
          {icon && <Icon name={icon} color="textSecondary" />}
          <Text color={text === null ? 'textSecondary' : 'text'} style={styles.text}>
            {text ?? placeholder}
          </Text>
          {!isClearable && !icon && <Icon name="expand-more" color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="cancel"
            color="borderStrong"
            label={t('ui.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
