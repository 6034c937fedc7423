import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Touchable } from '@app/components/Touchable/Touchable';
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '@app/theme/metrics';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isEmphasized?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
}

/** A compact button for a screen's or a group's header. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  isEmphasized = false,
  isDisabled = false,
  maxFontSizeMultiplier,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={styles.button}
    >
      <AppText
        variant={isEmphasized ? 'strong' : 'body'}
        color={isDisabled ? 'secondaryText' : 'primary'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: CORNER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
