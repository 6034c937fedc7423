import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, useThemeColors } from '@app/theme/colors';
import { BODY_FONT_SIZE, MAX_FONT_SCALE } from '@app/theme/metrics';

interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const styles = StyleSheet.create({
  largeTitle: { fontSize: 30, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  body: { fontSize: BODY_FONT_SIZE },
  strong: { fontSize: BODY_FONT_SIZE, fontWeight: '600' },
  subhead: { fontSize: 15 },
  code: { fontSize: 15, fontWeight: '600', fontVariant: ['tabular-nums'] },
  footnote: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, fontWeight: '600' },
});
