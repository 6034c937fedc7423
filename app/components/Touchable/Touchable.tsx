import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';

import { useThemeColors } from '@app/theme/colors';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** A button with the platform's press feedback: a ripple on Android, a highlight on iOS. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const colors = useThemeColors();
  const hasHighlight = Platform.OS !== 'android';
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.pressed, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && hasHighlight && { backgroundColor: colors.pressed },
      ]}
    />
  );
}
