import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarHost } from '@app/components/Snackbar/Snackbar';
import { useThemeColors } from '@app/theme/colors';
import { CONTENT_COLUMN } from '@app/theme/metrics';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';

/** An app-wide notice, which the focused screen shows above its footer. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

interface ScreenProps extends ScreenHeaderProps {
  /** Usually one `ScreenScrollView` or `GroupedList`. */
  children: ReactNode;
  /** The main action. It stays above the keyboard and the system bar. */
  footer?: ReactNode;
}

/** A component of its own, so that a change of focus does not render the whole screen. */
function ScreenMessages(): ReactNode {
  const notice = useContext(ScreenNoticeContext);
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return (
    <View style={styles.messages}>
      <SnackbarHost />
      {notice}
    </View>
  );
}

/** The container of every screen. It owns the header, the safe areas and keyboard avoidance. */
export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactNode {
  const colors = useThemeColors();
  const { left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  const footerStyle = [
    styles.footer,
    { backgroundColor: colors.surface, borderColor: colors.separator },
  ];

  return (
    // iOS finds the scroll view under a large title through first children, so this view must not
    // be flattened.
    <View collapsable={false} style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenHeader {...headerProps} />
      <View style={[styles.fill, sideInsets]}>
        {children}
        <ScreenMessages />
      </View>
      <View style={[sideInsets, { paddingBottom: bottomInset }, Boolean(footer) && footerStyle]}>
        {footer ? <View style={styles.footerContent}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  messages: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { ...CONTENT_COLUMN, gap: 8, paddingVertical: 10 },
});
