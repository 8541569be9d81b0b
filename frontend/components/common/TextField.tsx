import { getTextLength } from '@onetwo/domain/common/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows a counter. Input is never cut, because that breaks Hangul composition. */
  characterLimit?: number;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit
    ? { count: getTextLength(props.value ?? ''), limit: characterLimit }
    : undefined;

  return (
    <Field label={label} error={error} hint={hint} counter={counter}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.content, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 112, textAlignVertical: 'top' } });
