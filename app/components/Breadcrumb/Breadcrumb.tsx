import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Icon } from '@app/components/Icon/Icon';
import { Touchable } from '@app/components/Touchable/Touchable';
import { CONTENT_COLUMN, CORNER_RADIUS, MIN_TOUCH_SIZE, useIsLargeText } from '@app/theme/metrics';

/** A label of up to this many characters keeps its width, and longer ones share the rest. */
const MAX_UNTRUNCATED_LENGTH = 11;

export interface BreadcrumbLink {
  label: string;
  onPress: () => void;
}

/** The path from the top level down, on one line. Only large text makes its links stack. */
export function Breadcrumb({ links }: { links: BreadcrumbLink[] }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.path, isLargeText && styles.stackedPath]}>
      {links.map(({ label, onPress }, index) => (
        <Touchable
          key={index}
          aria-label={`Go to ${label}`}
          onPress={onPress}
          style={[styles.link, label.length > MAX_UNTRUNCATED_LENGTH && styles.longLink]}
        >
          {index > 0 && <Icon name="chevron-right" size={14} />}
          <AppText variant="footnote" color="primary" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  path: { ...CONTENT_COLUMN, flexDirection: 'row', paddingBottom: 4 },
  stackedPath: { flexWrap: 'wrap' },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: CORNER_RADIUS / 2,
    overflow: 'hidden',
  },
  longLink: { flexShrink: 1, minWidth: 88 },
  label: { flexShrink: 1, paddingLeft: 4, paddingRight: 2 },
});
