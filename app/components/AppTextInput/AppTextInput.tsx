import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { ComponentRef, ReactNode, Ref } from 'react';

import { useThemeColors } from '@app/theme/colors';
import { BODY_FONT_SIZE, MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@app/theme/metrics';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInputHandle> };

/** A text input in the theme's colours. Autocorrection is off, as it rewrites trade terms. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const colors = useThemeColors();
  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={colors.primary}
      placeholderTextColor={colors.secondaryText}
      // On iOS this also adds a Done bar to number pads, which have no return key.
      returnKeyType={inputProps.multiline ? 'default' : 'done'}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: BODY_FONT_SIZE },
});
