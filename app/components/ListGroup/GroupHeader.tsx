import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { TextButton, type TextButtonProps } from '@app/components/TextButton/TextButton';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, PAGE_MARGIN } from '@app/theme/metrics';

export interface GroupHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows a 20 pt bold title instead of the small upper-case one. */
  hasLargeTitle?: boolean;
  action?: TextButtonProps;
}

export function GroupHeader({
  title,
  subtitle,
  hasLargeTitle = false,
  action,
}: GroupHeaderProps): ReactNode {
  if (!title) return null;
  return (
    <View style={[styles.header, hasLargeTitle && styles.largeHeader]}>
      <AppText
        role="heading"
        variant={hasLargeTitle ? 'title' : 'footnote'}
        color={hasLargeTitle ? 'text' : 'secondaryText'}
        style={hasLargeTitle ? styles.largeTitle : styles.smallTitle}
      >
        {title}
      </AppText>
      {action && <TextButton {...action} />}
      {subtitle ? (
        <AppText variant="subhead" style={[styles.subtitle, hasLargeTitle && styles.largeSubtitle]}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  largeHeader: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
  subtitle: { width: '100%', paddingHorizontal: PAGE_MARGIN, paddingBottom: 8 },
  largeSubtitle: { paddingHorizontal: 4 },
  largeTitle: { flexShrink: 1, padding: 4 },
  smallTitle: {
    flexShrink: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 6,
    textTransform: 'uppercase',
  },
});
