import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { CONTENT_COLUMN, GROUP_SPACING, PAGE_MARGIN } from '@app/theme/metrics';

/** The spacing below a group, with an optional explanation. */
export function GroupFooter({ text }: { text?: string }): ReactNode {
  return (
    <View style={styles.footer}>
      {text ? (
        <AppText variant="footnote" color="secondaryText" style={styles.text}>
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN, paddingBottom: GROUP_SPACING },
  text: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
});
