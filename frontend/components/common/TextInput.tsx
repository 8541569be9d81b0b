import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type FocusEvent,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { MAX_SYSTEM_FONT_SCALE, textVariants } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a box. Inside a sheet, it makes the sheet rise with the keyboard. */
export function TextInput({ style, onFocus, ...props }: TextInputProps): ReactElement {
  const { colors, fontScale, isDark } = useTheme();
  const sheet = useBottomSheetInternal(true);

  function handleFocus(event: FocusEvent): void {
    // A sheet follows the keyboard only for the input that it knows as the target.
    const target = event?.nativeEvent.target;
    sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
    onFocus?.(event);
  }

  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      onFocus={handleFocus}
      style={[
        {
          color: colors.text,
          fontSize: Math.round(textVariants.body.fontSize * fontScale),
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
    />
  );
}
