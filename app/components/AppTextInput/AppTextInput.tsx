import { type ComponentRef, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { BODY_FONT_SIZE, CORNER_RADIUS, MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@app/theme/metrics';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export type AppTextInputProps = TextInputProps & {
  ref?: Ref<TextInputHandle>;
  /** Draws a background, for an input that is not in a row. */
  isFilled?: boolean;
};

/** A text input in the theme's colours. Autocorrection is off, as it rewrites trade terms. */
export function AppTextInput({
  ref,
  isFilled = false,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const colors = useThemeColors();
  const inputRef = useRef<TextInputHandle>(null);
  useImperativeHandle<TextInputHandle | null, TextInputHandle | null>(ref, () => inputRef.current);

  // iOS applies `selectTextOnFocus` only to `focus()`, not to a tap or `autoFocus`. Typing 5 over the
  // quantity 1 would give 15.
  function selectText(): void {
    if (Platform.OS === 'ios') inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
  }

  return (
    <TextInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={colors.primary}
      placeholderTextColor={colors.secondaryText}
      // On iOS this also adds a Done bar to number pads, which have no return key.
      returnKeyType={inputProps.multiline ? 'default' : 'done'}
      onFocus={inputProps.selectTextOnFocus ? selectText : undefined}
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
