import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, type TouchableProps } from '@app/components/Touchable/Touchable';
import { useThemeColors } from '@app/theme/colors';
import { MIN_ROW_HEIGHT, MIN_TOUCH_SIZE, PAGE_MARGIN } from '@app/theme/metrics';

type AccessibilityProps = Pick<
  TouchableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
>;

export interface RowFrameProps extends AccessibilityProps {
  children: ReactNode;
  /** An icon tile or thumbnail. The separator starts after it. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** An `IconButton`. It is a sibling of the row's button, so that screen readers reach both. */
  trailingButton?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** The padding, separator and press behaviour that every row in a group shares. */
export function RowFrame({
  children,
  leading,
  trailing,
  trailingButton,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: RowFrameProps): ReactNode {
  const colors = useThemeColors();
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View
        style={[
          styles.body,
          { borderBottomColor: colors.separator },
          Boolean(trailingButton) && styles.bodyBesideButton,
        ]}
      >
        <View style={styles.content}>{children}</View>
        {trailing}
      </View>
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => void onPress()}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailingButton ? <View style={styles.trailingButton}>{trailingButton}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: PAGE_MARGIN },
  leading: { justifyContent: 'center', paddingRight: 14, paddingVertical: 8 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_ROW_HEIGHT,
    paddingVertical: 10,
    paddingRight: PAGE_MARGIN,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  bodyBesideButton: { paddingRight: MIN_TOUCH_SIZE + 8 },
  content: { flex: 1, gap: 3 },
  trailingButton: { position: 'absolute', top: 0, right: 4, bottom: 0, justifyContent: 'center' },
});
