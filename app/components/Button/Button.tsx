import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { Icon, type IconName } from '@app/components/Icon/Icon';
import { CORNER_RADIUS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, useIsLargeText } from '@app/theme/metrics';

const PAPER_MODES = { filled: 'contained', tonal: 'contained-tonal', text: 'text' } as const;

interface ButtonProps {
  /** One line. About 16 characters fit a narrow phone at the largest text size. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof PAPER_MODES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactNode {
  const isLargeText = useIsLargeText();
  const visibleIcon = isLargeText ? undefined : icon;
  const iconColor = variant === 'filled' ? 'onPrimary' : 'primary';
  return (
    <PaperButton
      mode={PAPER_MODES[variant]}
      icon={
        visibleIcon
          ? () => (
              <Icon name={visibleIcon} size={20} color={isDisabled ? 'secondaryText' : iconColor} />
            )
          : undefined
      }
      accessibilityLabel={label}
      disabled={isDisabled || isLoading}
      loading={isLoading && !isLargeText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={() => void onPress()}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={[styles.label, !visibleIcon && !isLoading && styles.labelWithoutIcon]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: Platform.OS === 'ios' ? CORNER_RADIUS : MIN_TOUCH_SIZE / 2 },
  content: { minHeight: MIN_TOUCH_SIZE },
  label: { fontSize: 16, fontWeight: '600' },
  labelWithoutIcon: { marginHorizontal: 14 },
});
