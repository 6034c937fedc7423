import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText/AppText';
import { IconButton } from '@app/components/IconButton/IconButton';
import { useBottomInset } from '@app/components/Screen/useBottomInset';
import { useThemeColors } from '@app/theme/colors';
import { PAGE_MARGIN, SHEET_SHAPE } from '@app/theme/metrics';

interface BottomSheetProps {
  title: string;
  subtitle: string;
  /** Scrolls with the title, so that the form stays above the keyboard. */
  notice?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The content of a transparent modal route: a short form above the keyboard. */
export function BottomSheet({
  title,
  subtitle,
  notice,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const colors = useThemeColors();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.window, { backgroundColor: colors.scrim, paddingTop: topInset }]}
    >
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: bottomInset + PAGE_MARGIN },
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="strong">
                {title}
              </AppText>
              <AppText variant="code" color="secondaryText">
                {subtitle}
              </AppText>
            </View>
            <IconButton icon="close" label="Cancel" color="secondaryText" onPress={onClose} />
          </View>
          {notice}
        </ScrollView>
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end' },
  sheet: { ...SHEET_SHAPE, flexShrink: 1 },
  header: { flexDirection: 'row', padding: 6, paddingLeft: PAGE_MARGIN },
  titles: { flex: 1, gap: 3, paddingVertical: 12 },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
