import { type ComponentRef, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { type FocusEvent, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { BODY_FONT_SIZE, CORNER_RADIUS, MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@app/theme/metrics';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export type AppTextInputProps = Omit<TextInputProps, 'selectTextOnFocus'> & {
  ref?: Ref<TextInputHandle>;
  /** Draws a background, for an input that is not in a row. */
  isFilled?: boolean;
  /**
   * Selects the text on focus, so that typing replaces it. React Native's `selectTextOnFocus` is
   * unsafe: iOS ignores it for a tap or `autoFocus`, and Android selects again at the first layout
   * while focused, so that the second typed character replaces the first.
   */
  selectsOnFocus?: boolean;
};

/** A text input in the theme's colours. Autocorrection is off, as it rewrites trade terms. */
export function AppTextInput({
  ref,
  isFilled = false,
  selectsOnFocus = false,
  onFocus,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const colors = useThemeColors();
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle<TextInputHandle | null, TextInputHandle | null>(ref, () => inputRef.current);

  function handleFocus(event: FocusEvent): void {
    // Both platforms ignore this command if the user has typed since the last render.
    if (selectsOnFocus) inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    onFocus?.(event);
  }

  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={colors.primary}
      placeholderTextColor={colors.secondaryText}
      // On iOS this also adds a Done bar to number pads, which have no return key.
      returnKeyType={inputProps.multiline ? 'default' : 'done'}
      onFocus={handleFocus}
      {...inputProps}
      ref={inputRef}
      style={[
        styles.input,
        { color: colors.text },
        isFilled && [styles.filled, { backgroundColor: colors.fill }],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0, fontSize: BODY_FONT_SIZE },
  filled: { borderRadius: CORNER_RADIUS, paddingHorizontal: 14 },
});
