import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatInteger } from '@forepeak/domain/counts';

import { AppText } from '@app/components/AppText/AppText';
import { Icon } from '@app/components/Icon/Icon';
import { Touchable } from '@app/components/Touchable/Touchable';
import { joinLabelParts } from '@app/text/format';
import { useThemeColors } from '@app/theme/colors';
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '@app/theme/metrics';

interface FilterChipProps {
  label: string;
  /** The number of results that the filter leaves. */
  resultCount: number;
  isSelected: boolean;
  onPress: () => void;
}

/** A grey outline when off, and filled with a check mark when on. */
export function FilterChip({
  label,
  resultCount,
  isSelected,
  onPress,
}: FilterChipProps): ReactNode {
  const colors = useThemeColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.separator };
  return (
    <Touchable
      role="checkbox"
      aria-label={joinLabelParts([label, formatCount(resultCount, 'result')])}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, chipColors]}>
        {isSelected && <Icon name="check" size={18} color="onPrimary" />}
        <AppText
          variant="subhead"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'secondaryText'}>
          {formatInteger(resultCount)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: 4,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 10,
    borderRadius: 8,
    borderWidth: 1,
  },
  label: { maxWidth: 190 },
});
