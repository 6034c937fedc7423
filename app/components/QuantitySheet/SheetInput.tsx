import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import {
  AppTextInput,
  type AppTextInputProps,
  type TextInputHandle,
} from '@app/components/AppTextInput/AppTextInput';
import { type ColorName, useThemeColors } from '@app/theme/colors';
import { MAX_FONT_SCALE } from '@app/theme/metrics';

const MIN_WIDTH = 68;
const DIGIT_WIDTH = 12;

interface SheetInputProps extends Pick<
  AppTextInputProps,
  'aria-label' | 'accessibilityHint' | 'onChangeText' | 'onFocus' | 'onSubmitEditing'
> {
  value: string;
  caption: string;
  borderColor: ColorName;
  /** The field takes the focus when this becomes true, or when it mounts with it. */
  shouldFocus: boolean;
}

export function SheetInput({
  caption,
  borderColor,
  shouldFocus,
  ...inputProps
}: SheetInputProps): ReactNode {
  const colors = useThemeColors();
  const inputRef = useRef<TextInputHandle>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const width = Math.max(MIN_WIDTH, inputProps.value.length * DIGIT_WIDTH) * Math.max(1, fontScale);

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  return (
    <View
      style={[
        styles.box,
        { width, backgroundColor: colors.fill, borderColor: colors[borderColor] },
      ]}
    >
      <AppTextInput
        {...inputProps}
        ref={inputRef}
        selectsOnFocus
        inputMode="decimal"
        maxLength={12}
        // iOS would add a bar with a second Next button above its decimal pad.
        returnKeyType={Platform.OS === 'ios' ? 'default' : 'next'}
        submitBehavior="submit"
        style={styles.input}
      />
      <View aria-hidden style={styles.caption}>
        <AppText variant="footnote" color="secondaryText">
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 10, borderWidth: 1.5 },
  // The input keeps its full touch height by reaching under the caption.
  input: {
    marginBottom: -19,
    paddingBottom: 15,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  caption: { alignItems: 'center', paddingBottom: 1, pointerEvents: 'none' },
});
