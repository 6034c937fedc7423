import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { CONTENT_COLUMN, PAGE_MARGIN } from '@app/theme/metrics';

/** Small grey text on the page, outside any group. */
export function PageNote({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="footnote" color="secondaryText" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { ...CONTENT_COLUMN, paddingHorizontal: PAGE_MARGIN + 4, paddingBottom: 8 },
});
