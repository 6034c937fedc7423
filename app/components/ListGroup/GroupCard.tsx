import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { CONTENT_COLUMN, CORNER_RADIUS } from '@app/theme/metrics';

interface GroupCardProps {
  children: ReactNode;
  isFirst?: boolean;
  isLast?: boolean;
}

/** The card behind a group's rows. A virtualised list renders one slice of it for each row. */
export function GroupCard({ children, isFirst = true, isLast = true }: GroupCardProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={[CONTENT_COLUMN, isLast && styles.restoredHeight]}>
      <View
        style={[
          styles.card,
          { backgroundColor: colors.surface },
          isFirst && styles.first,
          isLast && styles.last,
        ]}
      >
        <View style={isLast && styles.clippedSeparator}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  first: { borderTopLeftRadius: CORNER_RADIUS, borderTopRightRadius: CORNER_RADIUS },
  last: { borderBottomLeftRadius: CORNER_RADIUS, borderBottomRightRadius: CORNER_RADIUS },
  // Every row draws a separator below itself. This moves the last one outside the card.
  clippedSeparator: { marginBottom: -1 },
  // FlashList ignores a change of 1 pt, so a row has the same height whether or not it is last.
  restoredHeight: { paddingBottom: 1 },
});
